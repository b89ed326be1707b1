id: english
name: 英語
scopeName: 英語コミュニケーションⅠ
plan: exam
sortOrder: 30
icon: languages
color: indigo
requirement: required
examSections:
  - { number: 1, name: 会話, questionCount: 7, points: 28 }
  - { number: 2, name: 文脈に合う語句, questionCount: 4, points: 16 }
  - { number: 3, name: メッセージの意図, questionCount: 4, points: 16 }
  - { number: 4, name: 文の並べ替え, questionCount: 2, points: 8 }
  - { number: 5, name: 案内・掲示, questionCount: 3, points: 12 }
  - { number: 6, name: 物語, questionCount: 4, points: 20 }
topics:
  - id: english-review-grammar
    name: 中学文法の確認
    level: review
    groupName: 中学の復習
  - id: english-review-word-order
    name: 語句の並べ替え
    level: review
    groupName: 中学の復習
  - id: english-conversation-daily
    name: 会話：家庭・学校・友人
    level: exam
    groupName: 会話
    examSections: [1]
  - id: english-conversation-public
    name: 会話：店・駅・電話
    level: exam
    groupName: 会話
    examSections: [1]
  - id: english-vocabulary-in-context
    name: 文脈に合う語句
    level: exam
    groupName: 語句と短い文章
    examSections: [2]
  - id: english-message-purpose
    name: メッセージの意図
    level: exam
    groupName: 語句と短い文章
    examSections: [3]
  - id: english-sentence-order
    name: 文の並べ替え
    level: exam
    groupName: 語句と短い文章
    examSections: [4]
  - id: english-notices-charts
    name: 案内・掲示・図表
    level: exam
    groupName: 長い文章
    examSections: [5]
  - id: english-story-reading
    name: 物語の読解
    level: exam
    groupName: 長い文章
    examSections: [6]
