id: foundation-mathematics
name: 中学数学
scopeName: 計算・関数・図形
plan: foundation
sortOrder: 140
icon: radical
color: blue
topics:
  - id: foundation-mathematics-fractions-ratios
    name: 分数・小数・割合
    level: review
    groupName: 数と式
  - id: foundation-mathematics-signed-numbers
    name: 正負の数
    level: review
    groupName: 数と式
  - id: foundation-mathematics-expressions
    name: 文字式
    level: review
    groupName: 数と式
  - id: foundation-mathematics-linear-equations
    name: 一次方程式
    level: review
    groupName: 数と式
  - id: foundation-mathematics-simultaneous-equations
    name: 連立方程式
    level: review
    groupName: 数と式
  - id: foundation-mathematics-expansion-factorization
    name: 展開と因数分解
    level: review
    groupName: 数と式
  - id: foundation-mathematics-square-roots
    name: 平方根
    level: review
    groupName: 数と式
  - id: foundation-mathematics-quadratic-equations
    name: 二次方程式
    level: review
    groupName: 数と式
  - id: foundation-mathematics-linear-functions
    name: 比例・反比例と一次関数
    level: review
    groupName: 関数
  - id: foundation-mathematics-quadratic-functions
    name: 関数 y＝ax²
    level: review
    groupName: 関数
  - id: foundation-mathematics-geometry-basics
    name: 図形の基本と合同
    level: review
    groupName: 図形とデータ
  - id: foundation-mathematics-similarity-circles
    name: 相似と円
    level: review
    groupName: 図形とデータ
  - id: foundation-mathematics-pythagorean-theorem
    name: 三平方の定理
    level: review
    groupName: 図形とデータ
  - id: foundation-mathematics-data-probability
    name: データと確率
    level: review
    groupName: 図形とデータ
