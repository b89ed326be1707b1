id: physics
name: 物理基礎
scopeName: 運動・波・エネルギー
plan: exam
sortOrder: 90
icon: atom
color: blue
requirement: basicScience
examSections:
  - { number: 1, name: 運動と力, questionCount: 5, points: 25 }
  - { number: 2, name: 波と音, questionCount: 4, points: 20 }
  - { number: 3, name: 熱・電気・エネルギー, questionCount: 5, points: 25 }
  - { number: 4, name: 実験と探究, questionCount: 6, points: 30 }
topics:
  - id: physics-review-basics
    name: 中学理科：力・光・電気
    level: review
    groupName: 中学の復習
  - id: physics-velocity
    name: 運動の表し方
    level: exam
    groupName: 運動とエネルギー
    examSections: [1]
  - id: physics-acceleration
    name: 等加速度運動と落下
    level: exam
    groupName: 運動とエネルギー
    examSections: [1, 4]
  - id: physics-forces
    name: 力のつり合い
    level: exam
    groupName: 運動とエネルギー
    examSections: [1]
  - id: physics-laws-of-motion
    name: 運動の法則
    level: exam
    groupName: 運動とエネルギー
    examSections: [1, 4]
  - id: physics-work-energy
    name: 仕事と力学的エネルギー
    level: exam
    groupName: 運動とエネルギー
    examSections: [1, 4]
  - id: physics-heat
    name: 熱
    level: exam
    groupName: 熱・波・電気
    examSections: [3]
  - id: physics-waves
    name: 波の性質
    level: exam
    groupName: 熱・波・電気
    examSections: [2]
  - id: physics-sound
    name: 音
    level: exam
    groupName: 熱・波・電気
    examSections: [2]
  - id: physics-circuits
    name: 電流と抵抗
    level: exam
    groupName: 熱・波・電気
    examSections: [3]
  - id: physics-energy-use
    name: 電気とエネルギーの利用
    level: exam
    groupName: 熱・波・電気
    examSections: [3]
  - id: physics-experiments
    name: 実験の考察
    level: exam
    groupName: 探究
    examSections: [4]
