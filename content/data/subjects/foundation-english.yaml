id: foundation-english
name: 中学英語
scopeName: 文法・会話・読解
plan: foundation
sortOrder: 170
icon: languages
color: indigo
topics:
  - id: foundation-english-nouns-pronouns
    name: 語順・名詞・代名詞
    level: review
    groupName: 文の基本
  - id: foundation-english-present-tense
    name: be動詞と一般動詞
    level: review
    groupName: 文の基本
  - id: foundation-english-questions-imperatives
    name: 疑問詞と命令文
    level: review
    groupName: 文の基本
  - id: foundation-english-past-progressive
    name: 過去形と進行形
    level: review
    groupName: 文の基本
  - id: foundation-english-future-modals
    name: 未来と助動詞
    level: review
    groupName: 文の基本
  - id: foundation-english-prepositions-conjunctions
    name: 前置詞と接続詞
    level: review
    groupName: 文を広げる
  - id: foundation-english-sentence-patterns
    name: いろいろな文型
    level: review
    groupName: 文を広げる
  - id: foundation-english-infinitives-gerunds
    name: 不定詞と動名詞
    level: review
    groupName: 文を広げる
  - id: foundation-english-comparison
    name: 比較
    level: review
    groupName: 文を広げる
  - id: foundation-english-passive-voice
    name: 受け身
    level: review
    groupName: 文を広げる
  - id: foundation-english-present-perfect
    name: 現在完了
    level: review
    groupName: 仕上げ
  - id: foundation-english-relative-clauses
    name: 分詞と関係代名詞
    level: review
    groupName: 仕上げ
  - id: foundation-english-indirect-subjunctive
    name: 間接疑問と仮定法
    level: review
    groupName: 仕上げ
  - id: foundation-english-conversation-reading
    name: 会話表現と短い読解
    level: review
    groupName: 仕上げ
