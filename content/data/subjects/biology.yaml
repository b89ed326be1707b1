id: biology
name: 生物基礎
scopeName: 細胞・体・生態系
plan: exam
sortOrder: 110
icon: dna
color: green
requirement: basicScience
examSections:
  - { number: 1, name: 生物の特徴, questionCount: 3, points: 15 }
  - { number: 2, name: 遺伝子, questionCount: 4, points: 20 }
  - { number: 3, name: 神経系と内分泌系, questionCount: 4, points: 20 }
  - { number: 4, name: 免疫, questionCount: 3, points: 15 }
  - { number: 5, name: 植生と遷移, questionCount: 4, points: 20 }
  - { number: 6, name: 生態系と保全, questionCount: 2, points: 10 }
topics:
  - id: biology-review-basics
    name: 中学理科：生物
    level: review
    groupName: 中学の復習
  - id: biology-cells
    name: 生物の共通性と細胞
    level: exam
    groupName: 生物の特徴と遺伝子
    examSections: [1]
  - id: biology-metabolism
    name: エネルギーと代謝
    level: exam
    groupName: 生物の特徴と遺伝子
    examSections: [1]
  - id: biology-dna
    name: DNAの構造と複製
    level: exam
    groupName: 生物の特徴と遺伝子
    examSections: [2]
  - id: biology-gene-expression
    name: 遺伝情報とタンパク質
    level: exam
    groupName: 生物の特徴と遺伝子
    examSections: [2]
  - id: biology-nervous-system
    name: 神経系と情報の伝達
    level: exam
    groupName: ヒトの体の調節
    examSections: [3]
  - id: biology-homeostasis
    name: ホルモンと体内環境
    level: exam
    groupName: ヒトの体の調節
    examSections: [3]
  - id: biology-immunity
    name: 免疫
    level: exam
    groupName: ヒトの体の調節
    examSections: [4]
  - id: biology-succession
    name: 植生と遷移
    level: exam
    groupName: 多様性と生態系
    examSections: [5]
  - id: biology-biomes
    name: バイオーム
    level: exam
    groupName: 多様性と生態系
    examSections: [5]
  - id: biology-ecosystems
    name: 生態系と生物多様性
    level: exam
    groupName: 多様性と生態系
    examSections: [6]
  - id: biology-conservation
    name: 生態系のバランスと保全
    level: exam
    groupName: 多様性と生態系
    examSections: [6]
  - id: biology-experiments
    name: 観察と実験の考察
    level: exam
    groupName: 探究
    examSections: [1, 2, 3, 4, 5, 6]
