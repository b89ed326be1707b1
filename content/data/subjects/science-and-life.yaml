id: science-and-life
name: 科学と人間生活
scopeName: 8分野から4つを選択
plan: exam
sortOrder: 80
icon: lightbulb
color: amber
requirement: integratedScience
examSections:
  - { number: 1, name: 光, questionCount: 5, points: 25, choiceGroup: 1 }
  - { number: 2, name: 熱, questionCount: 5, points: 25, choiceGroup: 1 }
  - { number: 3, name: 材料, questionCount: 5, points: 25, choiceGroup: 2 }
  - { number: 4, name: 衣料と食品, questionCount: 5, points: 25, choiceGroup: 2 }
  - { number: 5, name: ヒトの生命現象, questionCount: 5, points: 25, choiceGroup: 3 }
  - { number: 6, name: 微生物, questionCount: 5, points: 25, choiceGroup: 3 }
  - { number: 7, name: 太陽と地球, questionCount: 5, points: 25, choiceGroup: 4 }
  - { number: 8, name: 自然景観と自然災害, questionCount: 5, points: 25, choiceGroup: 4 }
topics:
  - id: science-and-life-review-basics
    name: 中学理科の基本
    level: review
    groupName: はじめに
  - id: science-and-life-technology-history
    name: 科学技術の発展
    level: exam
    groupName: はじめに
  - id: science-and-life-light-reflection
    name: 光の反射と屈折
    level: exam
    groupName: 光
    examSections: [1]
  - id: science-and-life-light-spectrum
    name: 色と電磁波
    level: exam
    groupName: 光
    examSections: [1]
  - id: science-and-life-heat-temperature
    name: 熱と温度
    level: exam
    groupName: 熱
    examSections: [2]
  - id: science-and-life-heat-energy
    name: エネルギーの変換
    level: exam
    groupName: 熱
    examSections: [2]
  - id: science-and-life-materials-metals
    name: 金属とその再利用
    level: exam
    groupName: 材料
    examSections: [3]
  - id: science-and-life-materials-plastics
    name: プラスチックとその再利用
    level: exam
    groupName: 材料
    examSections: [3]
  - id: science-and-life-clothing
    name: 衣料の科学
    level: exam
    groupName: 衣料と食品
    examSections: [4]
  - id: science-and-life-food
    name: 食品の科学
    level: exam
    groupName: 衣料と食品
    examSections: [4]
  - id: science-and-life-human-vision-glucose
    name: 視覚と血糖の調節
    level: exam
    groupName: ヒトの生命現象
    examSections: [5]
  - id: science-and-life-human-immunity-genes
    name: 免疫と遺伝子
    level: exam
    groupName: ヒトの生命現象
    examSections: [5]
  - id: science-and-life-microbes-ecosystem
    name: 微生物と生態系
    level: exam
    groupName: 微生物
    examSections: [6]
  - id: science-and-life-microbes-fermentation
    name: 発酵と医薬品
    level: exam
    groupName: 微生物
    examSections: [6]
  - id: science-and-life-sun-moon
    name: 太陽と月の動き
    level: exam
    groupName: 太陽と地球
    examSections: [7]
  - id: science-and-life-solar-radiation
    name: 太陽放射と気象
    level: exam
    groupName: 太陽と地球
    examSections: [7]
  - id: science-and-life-landforms
    name: 自然景観の成り立ち
    level: exam
    groupName: 自然景観と自然災害
    examSections: [8]
  - id: science-and-life-disasters
    name: 自然災害と防災
    level: exam
    groupName: 自然景観と自然災害
    examSections: [8]
