id: earth-science
name: 地学基礎
scopeName: 地球・大気・宇宙
plan: exam
sortOrder: 120
icon: earth
color: teal
requirement: basicScience
examSections:
  - { number: 1, name: 固体地球, questionCount: 4, points: 20 }
  - { number: 2, name: 大気と海洋, questionCount: 4, points: 20 }
  - { number: 3, name: 宇宙と地球の誕生, questionCount: 4, points: 20 }
  - { number: 4, name: 地層と化石, questionCount: 4, points: 20 }
  - { number: 5, name: 地球の環境, questionCount: 4, points: 20 }
topics:
  - id: earth-science-review-basics
    name: 中学理科：大地と空
    level: review
    groupName: 中学の復習
  - id: earth-science-earth-structure
    name: 地球の形と内部
    level: exam
    groupName: 固体地球
    examSections: [1]
  - id: earth-science-plates
    name: プレートの運動
    level: exam
    groupName: 固体地球
    examSections: [1]
  - id: earth-science-earthquakes
    name: 地震
    level: exam
    groupName: 固体地球
    examSections: [1]
  - id: earth-science-volcanoes
    name: 火山と火成岩
    level: exam
    groupName: 固体地球
    examSections: [1]
  - id: earth-science-heat-budget
    name: 大気の構造と熱収支
    level: exam
    groupName: 大気と海洋
    examSections: [2]
  - id: earth-science-circulation
    name: 大気と海水の運動
    level: exam
    groupName: 大気と海洋
    examSections: [2]
  - id: earth-science-weather
    name: 前線と降水
    level: exam
    groupName: 大気と海洋
    examSections: [2]
  - id: earth-science-universe
    name: 宇宙と太陽の誕生
    level: exam
    groupName: 宇宙と地球の歴史
    examSections: [3]
  - id: earth-science-solar-system
    name: 太陽系と地球の誕生
    level: exam
    groupName: 宇宙と地球の歴史
    examSections: [3]
  - id: earth-science-strata
    name: 地層と地質構造
    level: exam
    groupName: 宇宙と地球の歴史
    examSections: [4]
  - id: earth-science-earth-history
    name: 古生物と地球の歴史
    level: exam
    groupName: 宇宙と地球の歴史
    examSections: [4]
  - id: earth-science-environment
    name: 地球環境の変化
    level: exam
    groupName: 地球の環境
    examSections: [5]
  - id: earth-science-disasters
    name: 日本の自然と災害
    level: exam
    groupName: 地球の環境
    examSections: [5]
  - id: earth-science-experiments
    name: 実験と観測データの考察
    level: exam
    groupName: 探究
    examSections: [1, 2, 3, 4, 5]
