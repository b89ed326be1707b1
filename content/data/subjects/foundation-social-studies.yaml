id: foundation-social-studies
name: 中学社会
scopeName: 地理・歴史・公民
plan: foundation
sortOrder: 160
icon: landmark
color: amber
topics:
  - id: foundation-social-studies-maps
    name: 地図と時差
    level: review
    groupName: 地理
  - id: foundation-social-studies-world-geography
    name: 世界の諸地域
    level: review
    groupName: 地理
  - id: foundation-social-studies-japan-geography
    name: 日本の諸地域
    level: review
    groupName: 地理
  - id: foundation-social-studies-ancient-medieval
    name: 古代と中世
    level: review
    groupName: 歴史
  - id: foundation-social-studies-early-modern
    name: 近世
    level: review
    groupName: 歴史
  - id: foundation-social-studies-modern
    name: 近代
    level: review
    groupName: 歴史
  - id: foundation-social-studies-contemporary
    name: 昭和から現代
    level: review
    groupName: 歴史
  - id: foundation-social-studies-politics
    name: 憲法と政治
    level: review
    groupName: 公民
  - id: foundation-social-studies-economy-world
    name: 経済と国際社会
    level: review
    groupName: 公民
