id: public-affairs
name: 公共
scopeName: 政治・経済・現代社会
plan: exam
sortOrder: 60
icon: scale
color: teal
requirement: required
appStoreUrl: https://apps.apple.com/jp/app/id1121104608
playStoreUrl: https://play.google.com/store/apps/details?id=jp.or.nhk.news
examSections:
  - { number: 1, name: 公共の扉, questionCount: 5, points: 21 }
  - { number: 2, name: 法, questionCount: 5, points: 21 }
  - { number: 3, name: 政治, questionCount: 5, points: 21 }
  - { number: 4, name: 経済, questionCount: 5, points: 21 }
  - { number: 5, name: 持続可能な社会, questionCount: 4, points: 16 }
topics:
  - id: public-affairs-review-politics
    name: 中学公民：政治
    level: review
    groupName: 中学の復習
  - id: public-affairs-review-economics
    name: 中学公民：経済
    level: review
    groupName: 中学の復習
  - id: public-affairs-adolescence
    name: 青年期とキャリア
    level: exam
    groupName: 公共の扉
    examSections: [1]
  - id: public-affairs-philosophy-religion
    name: 哲学の始まりと宗教
    level: exam
    groupName: 公共の扉
    examSections: [1]
  - id: public-affairs-japanese-thought
    name: 日本の文化と思想
    level: exam
    groupName: 公共の扉
    examSections: [1]
  - id: public-affairs-justice-fairness
    name: 幸福・正義・公正
    level: exam
    groupName: 公共の扉
    examSections: [1]
  - id: public-affairs-applied-ethics
    name: 生命倫理と環境倫理
    level: exam
    groupName: 公共の扉
    examSections: [1]
  - id: public-affairs-democracy
    name: 民主政治の原理
    level: exam
    groupName: 公共の扉
    examSections: [1]
  - id: public-affairs-constitution
    name: 日本国憲法と平和主義
    level: exam
    groupName: 憲法と法
    examSections: [1, 3]
  - id: public-affairs-human-rights
    name: 基本的人権
    level: exam
    groupName: 憲法と法
    examSections: [1, 2]
  - id: public-affairs-law-norms
    name: 法と規範
    level: exam
    groupName: 憲法と法
    examSections: [2]
  - id: public-affairs-contracts-consumers
    name: 契約と消費者
    level: exam
    groupName: 憲法と法
    examSections: [2]
  - id: public-affairs-judiciary
    name: 裁判と司法参加
    level: exam
    groupName: 憲法と法
    examSections: [2]
  - id: public-affairs-diet-cabinet
    name: 国会と内閣
    level: exam
    groupName: 政治
    examSections: [3]
  - id: public-affairs-administration
    name: 行政の役割と改革
    level: exam
    groupName: 政治
    examSections: [3]
  - id: public-affairs-local-government
    name: 地方自治
    level: exam
    groupName: 政治
    examSections: [3]
  - id: public-affairs-elections
    name: 選挙と世論
    level: exam
    groupName: 政治
    examSections: [3]
  - id: public-affairs-markets-firms
    name: 市場と企業
    level: exam
    groupName: 経済
    examSections: [4]
  - id: public-affairs-national-income
    name: 国民所得と景気
    level: exam
    groupName: 経済
    examSections: [4]
  - id: public-affairs-finance
    name: 金融と金融政策
    level: exam
    groupName: 経済
    examSections: [4]
  - id: public-affairs-public-finance
    name: 財政と税
    level: exam
    groupName: 経済
    examSections: [4]
  - id: public-affairs-labor
    name: 雇用と労働
    level: exam
    groupName: 経済
    examSections: [4]
  - id: public-affairs-social-security
    name: 社会保障
    level: exam
    groupName: 経済
    examSections: [4]
  - id: public-affairs-international-politics
    name: 国際政治
    level: exam
    groupName: 国際社会と持続可能性
    examSections: [3]
  - id: public-affairs-international-economy
    name: 国際経済と国際協力
    level: exam
    groupName: 国際社会と持続可能性
    examSections: [4]
  - id: public-affairs-sustainability
    name: 持続可能な社会の探究
    level: exam
    groupName: 国際社会と持続可能性
    examSections: [5]
  - id: public-affairs-data-reading
    name: 統計とグラフの読み取り
    level: exam
    groupName: 国際社会と持続可能性
    examSections: [3, 4, 5]
