id: foundation-science
name: 中学理科
scopeName: 物理・化学・生物・地学
plan: foundation
sortOrder: 150
icon: flask
color: green
topics:
  - id: foundation-science-light-sound
    name: 光と音
    level: review
    groupName: 物理
  - id: foundation-science-electricity
    name: 電流と磁界
    level: review
    groupName: 物理
  - id: foundation-science-motion-energy
    name: 力・運動・エネルギー
    level: review
    groupName: 物理
  - id: foundation-science-substances
    name: 身の回りの物質
    level: review
    groupName: 化学
  - id: foundation-science-reactions-ions
    name: 化学変化とイオン
    level: review
    groupName: 化学
  - id: foundation-science-plants-animals
    name: 植物と動物
    level: review
    groupName: 生物
  - id: foundation-science-human-body
    name: 人の体
    level: review
    groupName: 生物
  - id: foundation-science-heredity-ecosystems
    name: 遺伝・進化・生態系
    level: review
    groupName: 生物
  - id: foundation-science-geology
    name: 大地の変化
    level: review
    groupName: 地学
  - id: foundation-science-weather
    name: 天気
    level: review
    groupName: 地学
  - id: foundation-science-astronomy
    name: 地球と宇宙
    level: review
    groupName: 地学
