id: mathematics
name: 数学
scopeName: 数学Ⅰ
plan: exam
sortOrder: 20
icon: radical
color: blue
requirement: required
examSections:
  - { number: 1, name: 数と式・命題, questionCount: 3, points: 15 }
  - { number: 2, name: 一次不等式, questionCount: 2, points: 10 }
  - { number: 3, name: 二次関数のグラフ, questionCount: 3, points: 15 }
  - { number: 4, name: 二次関数の利用, questionCount: 3, points: 15 }
  - { number: 5, name: 三角比, questionCount: 5, points: 25 }
  - { number: 6, name: データの分析, questionCount: 4, points: 20 }
topics:
  - id: mathematics-review-arithmetic
    name: 正負の数と分数
    level: review
    groupName: 中学の復習
  - id: mathematics-review-equations
    name: 文字式と方程式
    level: review
    groupName: 中学の復習
  - id: mathematics-review-roots-pythagoras
    name: 平方根と三平方の定理
    level: review
    groupName: 中学の復習
  - id: mathematics-review-functions
    name: 関数の基本
    level: review
    groupName: 中学の復習
  - id: mathematics-expansion
    name: 整式の計算と展開
    level: exam
    groupName: 数と式
    examSections: [1]
  - id: mathematics-factorization
    name: 因数分解
    level: exam
    groupName: 数と式
    examSections: [1]
  - id: mathematics-real-numbers
    name: 実数と有理化
    level: exam
    groupName: 数と式
    examSections: [1]
  - id: mathematics-sets-logic
    name: 集合と命題
    level: exam
    groupName: 数と式
    examSections: [1]
  - id: mathematics-linear-inequalities
    name: 一次不等式
    level: exam
    groupName: 数と式
    examSections: [2]
  - id: mathematics-inequality-word-problems
    name: 不等式の文章題
    level: exam
    groupName: 数と式
    examSections: [2]
  - id: mathematics-quadratic-graphs
    name: 二次関数のグラフ
    level: exam
    groupName: 二次関数
    examSections: [3]
  - id: mathematics-quadratic-vertex
    name: 平方完成と頂点
    level: exam
    groupName: 二次関数
    examSections: [3]
  - id: mathematics-quadratic-determination
    name: 二次関数の決定
    level: exam
    groupName: 二次関数
    examSections: [3]
  - id: mathematics-quadratic-extrema
    name: 最大値・最小値
    level: exam
    groupName: 二次関数
    examSections: [4]
  - id: mathematics-quadratic-intercepts
    name: x軸との共有点
    level: exam
    groupName: 二次関数
    examSections: [4]
  - id: mathematics-quadratic-inequalities
    name: 二次不等式
    level: exam
    groupName: 二次関数
    examSections: [4]
  - id: mathematics-trigonometric-ratios
    name: 三角比と測量
    level: exam
    groupName: 図形と計量
    examSections: [5]
  - id: mathematics-trigonometric-identities
    name: 鈍角の三角比と相互関係
    level: exam
    groupName: 図形と計量
    examSections: [5]
  - id: mathematics-law-of-cosines
    name: 余弦定理
    level: exam
    groupName: 図形と計量
    examSections: [5]
  - id: mathematics-law-of-sines
    name: 正弦定理
    level: exam
    groupName: 図形と計量
    examSections: [5]
  - id: mathematics-triangle-area
    name: 三角形の面積
    level: exam
    groupName: 図形と計量
    examSections: [5]
  - id: mathematics-central-tendency
    name: 代表値
    level: exam
    groupName: データの分析
    examSections: [6]
  - id: mathematics-box-plots
    name: 四分位数と箱ひげ図
    level: exam
    groupName: データの分析
    examSections: [6]
  - id: mathematics-variance
    name: 分散と標準偏差
    level: exam
    groupName: データの分析
    examSections: [6]
  - id: mathematics-correlation
    name: 散布図と相関
    level: exam
    groupName: データの分析
    examSections: [6]
  - id: mathematics-hypothesis-testing
    name: 仮説検定の考え方
    level: exam
    groupName: データの分析
    examSections: [6]
