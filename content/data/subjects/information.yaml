id: information
name: 情報
scopeName: 情報Ⅰ
plan: exam
sortOrder: 70
icon: binary
color: indigo
requirement: required
examSections:
  - { number: 1, name: 情報の基礎, questionCount: 5, points: 20 }
  - { number: 2, name: 情報社会の問題解決, questionCount: 4, points: 20 }
  - { number: 3, name: 情報デザイン, questionCount: 4, points: 20 }
  - { number: 4, name: プログラミング, questionCount: 4, points: 20 }
  - { number: 5, name: データの活用, questionCount: 4, points: 20 }
topics:
  - id: information-review-basics
    name: 中学技術：情報の基本
    level: review
    groupName: 中学の復習
    examSections: [1]
  - id: information-problem-solving
    name: 情報・メディアと問題解決
    level: exam
    groupName: 情報社会
    examSections: [1, 2]
  - id: information-rights
    name: 知的財産と個人情報
    level: exam
    groupName: 情報社会
    examSections: [2]
  - id: information-security
    name: セキュリティとモラル
    level: exam
    groupName: 情報社会
    examSections: [1, 2]
  - id: information-technology-society
    name: 情報技術と社会
    level: exam
    groupName: 情報社会
    examSections: [2]
  - id: information-binary
    name: 2進法と情報量
    level: exam
    groupName: デジタル化と情報デザイン
    examSections: [1]
  - id: information-digitization
    name: 文字・音・画像のデジタル化
    level: exam
    groupName: デジタル化と情報デザイン
    examSections: [1, 3]
  - id: information-design-web
    name: 情報デザインとWeb
    level: exam
    groupName: デジタル化と情報デザイン
    examSections: [3]
  - id: information-computer-architecture
    name: コンピュータの仕組み
    level: exam
    groupName: コンピュータとプログラミング
    examSections: [1]
  - id: information-algorithms
    name: アルゴリズム
    level: exam
    groupName: コンピュータとプログラミング
    examSections: [1, 4]
  - id: information-programming
    name: プログラムの読み取り
    level: exam
    groupName: コンピュータとプログラミング
    examSections: [4]
  - id: information-simulation
    name: モデル化とシミュレーション
    level: exam
    groupName: コンピュータとプログラミング
    examSections: [4]
  - id: information-networks
    name: ネットワーク
    level: exam
    groupName: ネットワークとデータ
    examSections: [1]
  - id: information-databases
    name: 情報システムとデータベース
    level: exam
    groupName: ネットワークとデータ
    examSections: [5]
  - id: information-data-analysis
    name: データの分析
    level: exam
    groupName: ネットワークとデータ
    examSections: [5]
