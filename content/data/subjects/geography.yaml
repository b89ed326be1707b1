id: geography
name: 地理
scopeName: 地理総合
plan: exam
sortOrder: 50
icon: map
color: green
requirement: required
examSections:
  - { number: 1, name: 地図と現代世界, questionCount: 4, points: 20 }
  - { number: 2, name: 世界の生活文化, questionCount: 4, points: 20 }
  - { number: 3, name: 地球的課題と国際協力, questionCount: 4, points: 20 }
  - { number: 4, name: 自然環境と防災, questionCount: 4, points: 20 }
  - { number: 5, name: 生活圏の調査, questionCount: 4, points: 20 }
topics:
  - id: geography-review-world
    name: 中学地理：世界
    level: review
    groupName: 中学の復習
  - id: geography-review-japan
    name: 中学地理：日本
    level: review
    groupName: 中学の復習
  - id: geography-time-zones
    name: 緯度・経度と時差
    level: exam
    groupName: 地図と現代世界
    examSections: [1]
  - id: geography-maps-gis
    name: 地図とGIS
    level: exam
    groupName: 地図と現代世界
    examSections: [1]
  - id: geography-states-trade
    name: 国家と世界の結び付き
    level: exam
    groupName: 地図と現代世界
    examSections: [1]
  - id: geography-landforms
    name: 世界の地形と暮らし
    level: exam
    groupName: 世界の生活文化
    examSections: [2]
  - id: geography-climates
    name: 世界の気候と暮らし
    level: exam
    groupName: 世界の生活文化
    examSections: [2]
  - id: geography-industries
    name: 産業と暮らし
    level: exam
    groupName: 世界の生活文化
    examSections: [2]
  - id: geography-cultures
    name: 宗教・言語・民族
    level: exam
    groupName: 世界の生活文化
    examSections: [2]
  - id: geography-environment
    name: 地球環境問題
    level: exam
    groupName: 地球的課題
    examSections: [3]
  - id: geography-resources
    name: 資源とエネルギー
    level: exam
    groupName: 地球的課題
    examSections: [3]
  - id: geography-population-food-cities
    name: 人口・食料・都市の問題
    level: exam
    groupName: 地球的課題
    examSections: [3]
  - id: geography-japan-nature
    name: 日本の地形と気候
    level: exam
    groupName: 自然環境と防災
    examSections: [4]
  - id: geography-disasters
    name: 自然災害
    level: exam
    groupName: 自然環境と防災
    examSections: [4]
  - id: geography-hazard-maps
    name: ハザードマップと防災
    level: exam
    groupName: 自然環境と防災
    examSections: [4]
  - id: geography-topographic-maps
    name: 地形図の読み取り
    level: exam
    groupName: 生活圏の調査
    examSections: [5]
  - id: geography-field-research
    name: 地域調査
    level: exam
    groupName: 生活圏の調査
    examSections: [5]
