id: chemistry
name: 化学基礎
scopeName: 物質の構成と変化
plan: exam
sortOrder: 100
icon: flask
color: pink
requirement: basicScience
examSections:
  - { number: 1, name: 化学と人間生活・構成粒子, questionCount: 4, points: 20 }
  - { number: 2, name: 化学結合, questionCount: 4, points: 20 }
  - { number: 3, name: 物質量と化学反応式, questionCount: 4, points: 20 }
  - { number: 4, name: 酸・塩基と酸化還元, questionCount: 4, points: 20 }
  - { number: 5, name: 身近な物質の探究, questionCount: 4, points: 20 }
topics:
  - id: chemistry-review-basics
    name: 中学理科：物質
    level: review
    groupName: 中学の復習
  - id: chemistry-substances
    name: 物質の分類と分離
    level: exam
    groupName: 化学と人間生活
    examSections: [1, 5]
  - id: chemistry-states
    name: 熱運動と物質の三態
    level: exam
    groupName: 化学と人間生活
    examSections: [1]
  - id: chemistry-daily-life
    name: 暮らしの中の化学
    level: exam
    groupName: 化学と人間生活
    examSections: [1]
  - id: chemistry-atoms
    name: 原子の構造
    level: exam
    groupName: 物質の構成
    examSections: [1]
  - id: chemistry-periodic-table
    name: 電子配置と周期表
    level: exam
    groupName: 物質の構成
    examSections: [1]
  - id: chemistry-ionic-bonds
    name: イオンとイオン結合
    level: exam
    groupName: 物質の構成
    examSections: [2]
  - id: chemistry-covalent-bonds
    name: 分子と共有結合
    level: exam
    groupName: 物質の構成
    examSections: [2]
  - id: chemistry-metallic-bonds
    name: 金属結合と結晶の比較
    level: exam
    groupName: 物質の構成
    examSections: [2]
  - id: chemistry-moles
    name: 物質量と濃度
    level: exam
    groupName: 物質の変化
    examSections: [3]
  - id: chemistry-equations
    name: 化学反応式
    level: exam
    groupName: 物質の変化
    examSections: [3]
  - id: chemistry-acids-bases
    name: 酸・塩基と中和
    level: exam
    groupName: 物質の変化
    examSections: [4, 5]
  - id: chemistry-redox
    name: 酸化と還元
    level: exam
    groupName: 物質の変化
    examSections: [4]
  - id: chemistry-experiments
    name: 身近な物質の探究
    level: exam
    groupName: 探究
    examSections: [5]
