id: foundation-japanese
name: 中学国語
scopeName: 漢字・文法・読解
plan: foundation
sortOrder: 130
icon: feather
color: pink
topics:
  - id: foundation-japanese-kanji-reading
    name: 漢字の読み
    level: review
    groupName: 漢字と語句
  - id: foundation-japanese-kanji-writing
    name: 漢字の書きと部首
    level: review
    groupName: 漢字と語句
  - id: foundation-japanese-vocabulary
    name: 語句・ことわざ
    level: review
    groupName: 漢字と語句
  - id: foundation-japanese-sentence-structure
    name: 文の組み立て
    level: review
    groupName: 文法
  - id: foundation-japanese-parts-of-speech
    name: 品詞と活用
    level: review
    groupName: 文法
  - id: foundation-japanese-honorifics
    name: 敬語
    level: review
    groupName: 文法
  - id: foundation-japanese-reading
    name: 短い文章の読解
    level: review
    groupName: 読解と古典
  - id: foundation-japanese-poetry
    name: 詩・短歌・俳句
    level: review
    groupName: 読解と古典
  - id: foundation-japanese-classics
    name: 古文・漢文の入門
    level: review
    groupName: 読解と古典
