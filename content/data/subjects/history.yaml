id: history
name: 歴史
scopeName: 歴史総合
plan: exam
sortOrder: 40
icon: landmark
color: amber
requirement: required
examSections:
  - { number: 1, name: 歴史の扉, questionCount: 2, points: 7 }
  - { number: 2, name: 近代化, questionCount: 8, points: 31 }
  - { number: 3, name: 国際秩序の変化や大衆化, questionCount: 8, points: 31 }
  - { number: 4, name: グローバル化, questionCount: 8, points: 31 }
topics:
  - id: history-review-premodern
    name: 中学歴史：古代から近世
    level: review
    groupName: 中学の復習
  - id: history-review-modern
    name: 中学歴史：近現代
    level: review
    groupName: 中学の復習
  - id: history-source-reading
    name: 歴史の扉と資料の読み方
    level: exam
    groupName: 歴史の扉
    examSections: [1]
  - id: history-eighteenth-century-asia
    name: 18世紀のアジアと日本
    level: exam
    groupName: 近代化
    examSections: [2]
  - id: history-industrial-revolution
    name: 産業革命と世界市場
    level: exam
    groupName: 近代化
    examSections: [2]
  - id: history-revolutions-nation-states
    name: 市民革命と国民国家
    level: exam
    groupName: 近代化
    examSections: [2]
  - id: history-asia-western-expansion
    name: 欧米の進出とアジア
    level: exam
    groupName: 近代化
    examSections: [2]
  - id: history-opening-of-japan
    name: 開国と幕末
    level: exam
    groupName: 近代化
    examSections: [2]
  - id: history-meiji-restoration
    name: 明治維新
    level: exam
    groupName: 近代化
    examSections: [2]
  - id: history-meiji-constitution
    name: 自由民権と立憲体制
    level: exam
    groupName: 近代化
    examSections: [2]
  - id: history-meiji-wars-industry
    name: 日清・日露戦争と工業化
    level: exam
    groupName: 近代化
    examSections: [2]
  - id: history-imperialism
    name: 帝国主義と抵抗
    level: exam
    groupName: 近代化
    examSections: [2]
  - id: history-first-world-war
    name: 第一次世界大戦とロシア革命
    level: exam
    groupName: 国際秩序の変化や大衆化
    examSections: [3]
  - id: history-interwar-order
    name: 国際協調と民族運動
    level: exam
    groupName: 国際秩序の変化や大衆化
    examSections: [3]
  - id: history-mass-society
    name: 大衆社会と大正デモクラシー
    level: exam
    groupName: 国際秩序の変化や大衆化
    examSections: [3]
  - id: history-great-depression
    name: 世界恐慌とファシズム
    level: exam
    groupName: 国際秩序の変化や大衆化
    examSections: [3]
  - id: history-second-world-war
    name: 満洲事変から第二次世界大戦へ
    level: exam
    groupName: 国際秩序の変化や大衆化
    examSections: [3]
  - id: history-postwar-order
    name: 戦後の国際秩序と占領改革
    level: exam
    groupName: 国際秩序の変化や大衆化
    examSections: [3]
  - id: history-cold-war
    name: 冷戦と核軍縮
    level: exam
    groupName: グローバル化
    examSections: [4]
  - id: history-decolonization
    name: 脱植民地化と第三世界
    level: exam
    groupName: グローバル化
    examSections: [4]
  - id: history-high-growth
    name: 高度経済成長と戦後外交
    level: exam
    groupName: グローバル化
    examSections: [4]
  - id: history-end-of-cold-war
    name: 石油危機と冷戦の終結
    level: exam
    groupName: グローバル化
    examSections: [4]
  - id: history-regional-conflicts
    name: 冷戦後の紛争と国際社会
    level: exam
    groupName: グローバル化
    examSections: [4]
  - id: history-globalization
    name: グローバル化と現代の課題
    level: exam
    groupName: グローバル化
    examSections: [4]
  - id: history-chronology
    name: 年代整序と資料の総合問題
    level: exam
    groupName: 総合問題
    examSections: [2, 3, 4]
  - id: history-extra-japan-ancient
    name: 日本史：原始・古代
    level: extra
    groupName: 発展：日本史
  - id: history-extra-japan-medieval
    name: 日本史：中世
    level: extra
    groupName: 発展：日本史
  - id: history-extra-japan-early-modern
    name: 日本史：近世前期
    level: extra
    groupName: 発展：日本史
  - id: history-extra-world-ancient
    name: 世界史：オリエントと地中海
    level: extra
    groupName: 発展：世界史
  - id: history-extra-world-asia
    name: 世界史：前近代のアジア
    level: extra
    groupName: 発展：世界史
  - id: history-extra-world-medieval
    name: 世界史：イスラームと中世欧州
    level: extra
    groupName: 発展：世界史
  - id: history-extra-world-early-modern
    name: 世界史：近世ヨーロッパ
    level: extra
    groupName: 発展：世界史
