id: japanese
name: 国語
scopeName: 現代の国語・言語文化
plan: exam
sortOrder: 10
icon: feather
color: pink
requirement: required
examSections:
  - { number: 1, name: 評論, questionCount: 7, points: 26 }
  - { number: 2, name: 発表と話合い, questionCount: 6, points: 24 }
  - { number: 3, name: 小説, questionCount: 5, points: 22 }
  - { number: 4, name: 古文と漢文, questionCount: 7, points: 28 }
topics:
  - id: japanese-review-kanji
    name: 中学の漢字
    level: review
    groupName: 中学の復習
    examSections: [1]
  - id: japanese-review-grammar
    name: 中学の文法
    level: review
    groupName: 中学の復習
  - id: japanese-review-classics
    name: 古典入門
    level: review
    groupName: 中学の復習
    examSections: [4]
  - id: japanese-kanji-reading
    name: 漢字の読み
    level: exam
    groupName: 漢字と語句
    examSections: [1]
  - id: japanese-kanji-writing
    name: 漢字の書き分け
    level: exam
    groupName: 漢字と語句
    examSections: [1]
  - id: japanese-compound-structure
    name: 熟語の構成
    level: exam
    groupName: 漢字と語句
  - id: japanese-vocabulary
    name: 語句の意味
    level: exam
    groupName: 漢字と語句
    examSections: [1, 3]
  - id: japanese-antonyms-synonyms
    name: 対義語・類義語
    level: exam
    groupName: 漢字と語句
  - id: japanese-idioms-proverbs
    name: 慣用句・ことわざ
    level: exam
    groupName: 漢字と語句
    examSections: [2]
  - id: japanese-chinese-origin-idioms
    name: 故事成語
    level: exam
    groupName: 漢字と語句
  - id: japanese-four-character-idioms
    name: 四字熟語
    level: exam
    groupName: 漢字と語句
  - id: japanese-honorifics-letters
    name: 敬語と手紙
    level: exam
    groupName: 話す・聞く・書く
    examSections: [2]
  - id: japanese-discussion
    name: 話合い
    level: exam
    groupName: 話す・聞く・書く
    examSections: [2]
  - id: japanese-presentation
    name: 発表の構成と資料
    level: exam
    groupName: 話す・聞く・書く
    examSections: [2]
  - id: japanese-practical-texts
    name: 実用的な文章
    level: exam
    groupName: 話す・聞く・書く
    examSections: [2]
  - id: japanese-connectives
    name: 接続語と指示語
    level: exam
    groupName: 現代文の読解
    examSections: [1]
  - id: japanese-expository-reading
    name: 評論の読解
    level: exam
    groupName: 現代文の読解
    examSections: [1]
  - id: japanese-literary-reading
    name: 小説・随筆の読解
    level: exam
    groupName: 現代文の読解
    examSections: [3]
  - id: japanese-classical-vocabulary
    name: 古文単語
    level: exam
    groupName: 古文と漢文
    examSections: [4]
  - id: japanese-classical-grammar
    name: 古典文法
    level: exam
    groupName: 古文と漢文
    examSections: [4]
  - id: japanese-classical-reading
    name: 古文の読解と和歌
    level: exam
    groupName: 古文と漢文
    examSections: [4]
  - id: japanese-kanbun-grammar
    name: 漢文の訓読と句法
    level: exam
    groupName: 古文と漢文
    examSections: [4]
  - id: japanese-kanbun-reading
    name: 漢文の読解と漢詩
    level: exam
    groupName: 古文と漢文
    examSections: [4]
  - id: japanese-comparative-reading
    name: 古典の読み比べ
    level: exam
    groupName: 古文と漢文
    examSections: [4]
  - id: japanese-literary-history
    name: 文学史
    level: extra
    groupName: 発展
