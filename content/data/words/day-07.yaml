- id: word-base
  headword: 'base'
  meaning: '土台、ふもと、基地'
  example: 'The village lies at the base of the mountain.'
  exampleTranslation: 'その村は山のふもとにあります。'
- id: word-power
  headword: 'power'
  meaning: '力、電力'
  example: 'This town gets its power from wind.'
  exampleTranslation: 'この町は風から電力を得ています。'
- id: word-center
  headword: 'center'
  meaning: '中心、センター'
  example: "There's a park in the center of town."
  exampleTranslation: '町の中心に公園があります。'
- id: word-matter
  headword: 'matter'
  meaning: '事柄、問題'
  example: 'We have an important matter to discuss.'
  exampleTranslation: '私たちには話し合うべき重要な問題があります。'
- id: word-value
  headword: 'value'
  meaning: '価値'
  example: 'Working taught me the value of money.'
  exampleTranslation: '働くことで私はお金の価値を学びました。'
- id: word-force
  headword: 'force'
  meaning: '力、暴力'
  example: 'The force of the wind broke the window.'
  exampleTranslation: '風の力で窓が割れました。'
- id: word-figure
  headword: 'figure'
  meaning: '数字、図、姿'
  example: "These figures show last year's sales."
  exampleTranslation: 'これらの数字は昨年の売り上げを示しています。'
- id: word-break
  headword: 'break'
  meaning: '休憩'
  example: "Let's take a short break now."
  exampleTranslation: 'ここで短い休憩をとりましょう。'
- id: word-period
  headword: 'period'
  meaning: '期間、時代、（授業の）時限'
  example: 'He learned Japanese in a short period.'
  exampleTranslation: '彼は短い期間で日本語を身につけました。'
- id: word-sense
  headword: 'sense'
  meaning: '感覚、意味'
  example: 'Dogs have a good sense of smell.'
  exampleTranslation: '犬はにおいの感覚が鋭いです。'
- id: word-law
  headword: 'law'
  meaning: '法律'
  example: 'Driving without a license is against the law.'
  exampleTranslation: '免許なしで運転するのは法律違反です。'
- id: word-research
  headword: 'research'
  meaning: '研究、調査'
  example: 'She is doing research on sea animals.'
  exampleTranslation: '彼女は海の動物の研究をしています。'
- id: word-position
  headword: 'position'
  meaning: '位置、立場、姿勢'
  example: 'We changed the position of the sofa.'
  exampleTranslation: '私たちはソファーの位置を変えました。'
- id: word-situation
  headword: 'situation'
  meaning: '状況、事態'
  example: 'What would you do in this situation?'
  exampleTranslation: 'この状況であなたならどうしますか。'
- id: word-staff
  headword: 'staff'
  meaning: '職員、スタッフ'
  example: 'Please ask our staff if you need help.'
  exampleTranslation: 'お手伝いが必要でしたらスタッフにお尋ねください。'
- id: word-film
  headword: 'film'
  meaning: '映画、フィルム'
  example: 'This film is based on a true story.'
  exampleTranslation: 'この映画は実話にもとづいています。'
- id: word-account
  headword: 'account'
  meaning: '口座、アカウント、説明'
  example: "I'd like to open a bank account."
  exampleTranslation: '銀行口座を開きたいのですが。'
- id: word-condition
  headword: 'condition'
  meaning: '状態、条件'
  example: 'This used car is in good condition.'
  exampleTranslation: 'この中古車はよい状態です。'
- id: word-role
  headword: 'role'
  meaning: '役割、役'
  example: 'Bees play an important role in nature.'
  exampleTranslation: 'ハチは自然の中で重要な役割を果たしています。'
- id: word-detail
  headword: 'detail'
  meaning: '詳細、細部'
  example: 'See the next page for details.'
  exampleTranslation: '詳細は次のページをご覧ください。'
- id: word-step
  headword: 'step'
  meaning: '1歩、段、手順'
  example: 'The baby took her first step today.'
  exampleTranslation: '赤ちゃんは今日、最初の1歩を踏み出しました。'
- id: word-model
  headword: 'model'
  meaning: '模型、型、手本'
  example: 'He built a model of a castle.'
  exampleTranslation: '彼は城の模型を作りました。'
- id: word-customer
  headword: 'customer'
  meaning: '客、顧客'
  example: 'The shop was crowded with customers.'
  exampleTranslation: 'その店は客で混み合っていました。'
- id: word-front
  headword: 'front'
  meaning: '前、正面'
  example: "Let's meet in front of the library."
  exampleTranslation: '図書館の前で会いましょう。'
- id: word-site
  headword: 'site'
  meaning: '用地、現場、（ウェブ）サイト'
  example: 'The city chose a site for the new hospital.'
  exampleTranslation: '市は新しい病院の用地を選びました。'
- id: word-travel
  headword: 'travel'
  meaning: '旅行'
  example: 'Air travel has become much cheaper.'
  exampleTranslation: '飛行機での旅行はずっと安くなりました。'
- id: word-death
  headword: 'death'
  meaning: '死'
  example: 'The painter became famous after his death.'
  exampleTranslation: 'その画家は死後に有名になりました。'
- id: word-couple
  headword: 'couple'
  meaning: '夫婦、カップル、2つ'
  example: 'An old couple lives next to us.'
  exampleTranslation: 'うちの隣には老夫婦が住んでいます。'
- id: word-range
  headword: 'range'
  meaning: '範囲、幅'
  example: 'This camera is outside my price range.'
  exampleTranslation: 'このカメラは私の予算の範囲を超えています。'
- id: word-quality
  headword: 'quality'
  meaning: '質、品質'
  example: 'Quality is more important than price to me.'
  exampleTranslation: '私には値段より品質のほうが大切です。'
- id: word-opportunity
  headword: 'opportunity'
  meaning: '機会'
  example: 'I have few opportunities to speak English.'
  exampleTranslation: '私には英語を話す機会がほとんどありません。'
- id: word-education
  headword: 'education'
  meaning: '教育'
  example: 'Every child has the right to an education.'
  exampleTranslation: 'すべての子どもに教育を受ける権利があります。'
- id: word-trade
  headword: 'trade'
  meaning: '貿易、取引'
  example: 'Trade between the two countries is growing.'
  exampleTranslation: 'その2国間の貿易は拡大しています。'
- id: word-vote
  headword: 'vote'
  meaning: '投票、票'
  example: 'Her idea got the most votes.'
  exampleTranslation: '彼女の案がいちばん多くの票を集めました。'
- id: word-space
  headword: 'space'
  meaning: '宇宙、空間、場所'
  example: 'Is there enough space for a desk?'
  exampleTranslation: '机を置くのに十分な場所はありますか。'
- id: word-performance
  headword: 'performance'
  meaning: '演技、演奏、公演'
  example: "Everyone clapped after the band's performance."
  exampleTranslation: 'バンドの演奏のあと、みんなが拍手しました。'
- id: word-chance
  headword: 'chance'
  meaning: '機会、見込み'
  example: "Don't miss this chance to study abroad."
  exampleTranslation: '留学するこの機会を逃さないでください。'
- id: word-society
  headword: 'society'
  meaning: '社会'
  example: 'Smartphones have changed our society greatly.'
  exampleTranslation: 'スマートフォンは私たちの社会を大きく変えました。'
- id: word-technology
  headword: 'technology'
  meaning: '科学技術、技術'
  example: 'New technology has changed how we work.'
  exampleTranslation: '新しい技術は私たちの働き方を変えました。'
- id: word-choice
  headword: 'choice'
  meaning: '選択、選択肢'
  example: 'I think you made the right choice.'
  exampleTranslation: 'あなたは正しい選択をしたと思います。'
- id: word-material
  headword: 'material'
  meaning: '材料、素材、資料'
  example: 'Bamboo is a light and strong material.'
  exampleTranslation: '竹は軽くて丈夫な素材です。'
- id: word-effort
  headword: 'effort'
  meaning: '努力'
  example: 'Learning a language takes time and effort.'
  exampleTranslation: '言語を学ぶには時間と努力が必要です。'
- id: word-attention
  headword: 'attention'
  meaning: '注意、注目'
  example: 'Pay attention to the traffic when cycling.'
  exampleTranslation: '自転車に乗るときは車の往来に注意を払いなさい。'
- id: word-patient
  headword: 'patient'
  meaning: '患者'
  example: 'The doctor sees forty patients a day.'
  exampleTranslation: 'その医師は1日に40人の患者を診ます。'
- id: word-century
  headword: 'century'
  meaning: '世紀、100年'
  example: 'This temple was built in the eighth century.'
  exampleTranslation: 'この寺は8世紀に建てられました。'
- id: word-evidence
  headword: 'evidence'
  meaning: '証拠'
  example: 'The police found no evidence against him.'
  exampleTranslation: '警察は彼に不利な証拠を何も見つけられませんでした。'
- id: word-contact
  headword: 'contact'
  meaning: '連絡、接触'
  example: 'I still keep in contact with my old teacher.'
  exampleTranslation: '私は今でも昔の先生と連絡を取り合っています。'
- id: word-response
  headword: 'response'
  meaning: '返答、反応'
  example: 'I got no response to my email.'
  exampleTranslation: '私のメールには何の返答もありませんでした。'
- id: word-court
  headword: 'court'
  meaning: '（競技の）コート、裁判所'
  example: 'All the tennis courts are in use.'
  exampleTranslation: 'テニスコートはすべて使用中です。'
- id: word-police
  headword: 'police'
  meaning: '警察'
  example: 'Someone called the police after the accident.'
  exampleTranslation: '事故のあと、だれかが警察を呼びました。'
- id: word-knowledge
  headword: 'knowledge'
  meaning: '知識'
  example: 'He has a wide knowledge of plants.'
  exampleTranslation: '彼は植物について幅広い知識を持っています。'
- id: word-source
  headword: 'source'
  meaning: '源、情報源'
  example: 'The sun is a source of clean energy.'
  exampleTranslation: '太陽はクリーンなエネルギー源です。'
- id: word-article
  headword: 'article'
  meaning: '記事'
  example: 'Did you read the article about our school?'
  exampleTranslation: '私たちの学校についての記事を読みましたか。'
- id: word-attack
  headword: 'attack'
  meaning: '攻撃、発作'
  example: 'High walls protected the town from attack.'
  exampleTranslation: '高い壁が町を攻撃から守りました。'
- id: word-feature
  headword: 'feature'
  meaning: '特徴、機能、特集'
  example: 'The best feature of this phone is its camera.'
  exampleTranslation: 'この電話のいちばんの特徴はカメラです。'
- id: word-opinion
  headword: 'opinion'
  meaning: '意見'
  example: "What's your opinion about school uniforms?"
  exampleTranslation: '学校の制服についてのあなたの意見はどうですか。'
- id: word-manager
  headword: 'manager'
  meaning: '経営者、責任者、支配人'
  example: "I'd like to speak to the manager."
  exampleTranslation: '責任者の方とお話ししたいのですが。'
- id: word-notice
  headword: 'notice'
  meaning: '掲示、通知'
  example: 'Did you see the notice on the door?'
  exampleTranslation: 'ドアの掲示を見ましたか。'
- id: word-nature
  headword: 'nature'
  meaning: '自然、性質'
  example: 'Camping is a great way to enjoy nature.'
  exampleTranslation: 'キャンプは自然を楽しむすばらしい方法です。'
- id: word-structure
  headword: 'structure'
  meaning: '構造、建造物'
  example: 'We studied the structure of the human eye.'
  exampleTranslation: '私たちは人間の目の構造を学びました。'
- id: word-section
  headword: 'section'
  meaning: '区分、売り場、部門'
  example: 'The toy section is on the fifth floor.'
  exampleTranslation: 'おもちゃ売り場は5階にあります。'
- id: word-plant
  headword: 'plant'
  meaning: '植物、工場'
  example: 'Water this plant once a week.'
  exampleTranslation: 'この植物には週に1回水をやってください。'
- id: word-influence
  headword: 'influence'
  meaning: '影響'
  example: 'That teacher had a big influence on me.'
  exampleTranslation: 'その先生は私に大きな影響を与えました。'
- id: word-average
  headword: 'average'
  meaning: '平均'
  example: 'Her score was well above the average.'
  exampleTranslation: '彼女の得点は平均を大きく上回っていました。'
- id: word-image
  headword: 'image'
  meaning: '画像、印象、イメージ'
  example: 'Tap the image to make it larger.'
  exampleTranslation: '画像をタップすると拡大できます。'
- id: word-behavior
  headword: 'behavior'
  meaning: 'ふるまい、行動'
  example: 'He apologized for his rude behavior.'
  exampleTranslation: '彼は失礼なふるまいをわびました。'
- id: word-addition
  headword: 'addition'
  meaning: '追加、足し算'
  example: 'Children learn addition in the first grade.'
  exampleTranslation: '子どもたちは1年生で足し算を習います。'
- id: word-population
  headword: 'population'
  meaning: '人口'
  example: 'The population of our village is decreasing.'
  exampleTranslation: '私たちの村の人口は減っています。'
- id: word-production
  headword: 'production'
  meaning: '生産、製造'
  example: 'Rice production fell because of the cold summer.'
  exampleTranslation: '冷夏のため米の生産が落ち込みました。'
- id: word-success
  headword: 'success'
  meaning: '成功'
  example: 'The school festival was a great success.'
  exampleTranslation: '文化祭は大成功でした。'
- id: word-director
  headword: 'director'
  meaning: '監督、管理者'
  example: 'The director is making a new movie.'
  exampleTranslation: 'その監督は新しい映画を作っています。'
- id: word-lack
  headword: 'lack'
  meaning: '不足'
  example: 'Lack of sleep can cause headaches.'
  exampleTranslation: '睡眠不足は頭痛を引き起こすことがあります。'
- id: word-review
  headword: 'review'
  meaning: '批評、レビュー、復習'
  example: 'This restaurant has good reviews online.'
  exampleTranslation: 'このレストランはネット上のレビューの評価が高いです。'
- id: word-purpose
  headword: 'purpose'
  meaning: '目的'
  example: "What's the purpose of your visit?"
  exampleTranslation: '訪問の目的は何ですか。'
- id: word-mark
  headword: 'mark'
  meaning: '印、跡、点数'
  example: 'Put a mark next to the correct answer.'
  exampleTranslation: '正しい答えの横に印をつけなさい。'
- id: word-item
  headword: 'item'
  meaning: '品物、項目'
  example: 'Every item in this shop is one dollar.'
  exampleTranslation: 'この店の品物はどれも1ドルです。'
- id: word-method
  headword: 'method'
  meaning: '方法'
  example: 'She tried a new method of learning words.'
  exampleTranslation: '彼女は単語を覚える新しい方法を試しました。'
- id: word-discussion
  headword: 'discussion'
  meaning: '話し合い、議論'
  example: 'After a long discussion, we finally agreed.'
  exampleTranslation: '長い話し合いの末、私たちはやっと合意しました。'
- id: word-challenge
  headword: 'challenge'
  meaning: '挑戦、難題'
  example: 'Running a marathon was a big challenge for me.'
  exampleTranslation: 'マラソンを走ることは私にとって大きな挑戦でした。'
- id: word-nation
  headword: 'nation'
  meaning: '国家、国民'
  example: 'Leaders from twenty nations met in Tokyo.'
  exampleTranslation: '20の国の首脳が東京で会談しました。'
- id: word-statement
  headword: 'statement'
  meaning: '述べられたこと、声明'
  example: 'Which statement about the story is true?'
  exampleTranslation: 'その物語について述べられたことのうち、正しいものはどれですか。'
- id: word-advantage
  headword: 'advantage'
  meaning: '利点、有利'
  example: 'One advantage of cycling is its low cost.'
  exampleTranslation: '自転車に乗ることの利点の1つは、費用が安いことです。'
- id: word-ability
  headword: 'ability'
  meaning: '能力'
  example: 'Cats have the ability to see in dim light.'
  exampleTranslation: '猫には薄暗い所でも物を見る能力があります。'
- id: word-unit
  headword: 'unit'
  meaning: '単位、単元'
  example: 'The gram is a unit of weight.'
  exampleTranslation: 'グラムは重さの単位です。'
- id: word-solution
  headword: 'solution'
  meaning: '解決策、解答'
  example: 'We found a simple solution to the problem.'
  exampleTranslation: '私たちはその問題の簡単な解決策を見つけました。'
- id: word-capital
  headword: 'capital'
  meaning: '首都、大文字、資本'
  example: 'Canberra is the capital of Australia.'
  exampleTranslation: 'キャンベラはオーストラリアの首都です。'
- id: word-fear
  headword: 'fear'
  meaning: '恐れ、恐怖'
  example: 'The little dog was shaking with fear.'
  exampleTranslation: 'その小さな犬は恐怖で震えていました。'
- id: word-target
  headword: 'target'
  meaning: '目標、的'
  example: 'Our shop reached its sales target this month.'
  exampleTranslation: '私たちの店は今月、売り上げの目標を達成しました。'
- id: word-degree
  headword: 'degree'
  meaning: '（温度・角度の）度、程度、学位'
  example: 'It was thirty-five degrees in Tokyo yesterday.'
  exampleTranslation: '昨日、東京は35度でした。'
- id: word-pressure
  headword: 'pressure'
  meaning: '圧力、重圧'
  example: 'Players feel great pressure before a final.'
  exampleTranslation: '決勝の前、選手は大きな重圧を感じます。'
- id: word-promise
  headword: 'promise'
  meaning: '約束'
  example: 'Kenji always keeps his promises.'
  exampleTranslation: 'ケンジはいつも約束を守ります。'
- id: word-trouble
  headword: 'trouble'
  meaning: '困難、面倒、苦労'
  example: 'We had trouble finding your house.'
  exampleTranslation: 'あなたの家を見つけるのに苦労しました。'
- id: word-middle
  headword: 'middle'
  meaning: '真ん中、中ごろ'
  example: "There's an island in the middle of the lake."
  exampleTranslation: '湖の真ん中に島があります。'
- id: word-strategy
  headword: 'strategy'
  meaning: '戦略、作戦'
  example: 'Our team needs a new strategy to win.'
  exampleTranslation: '私たちのチームが勝つには新しい作戦が必要です。'
- id: word-task
  headword: 'task'
  meaning: '仕事、課題'
  example: 'Your first task is to wash these vegetables.'
  exampleTranslation: 'あなたの最初の仕事はこの野菜を洗うことです。'
- id: word-style
  headword: 'style'
  meaning: '様式、やり方、スタイル'
  example: 'The house was built in a Western style.'
  exampleTranslation: 'その家は西洋の様式で建てられました。'
- id: word-quarter
  headword: 'quarter'
  meaning: '4分の1、15分'
  example: 'A quarter of the students come by bus.'
  exampleTranslation: '生徒の4分の1はバスで来ます。'
- id: word-doubt
  headword: 'doubt'
  meaning: '疑い、疑問'
  example: 'There is no doubt that she will win.'
  exampleTranslation: '彼女が勝つことに疑いはありません。'
- id: word-competition
  headword: 'competition'
  meaning: '競争、競技会'
  example: 'Ten teams entered the dance competition.'
  exampleTranslation: '10チームがダンスの競技会に出場しました。'
- id: word-argument
  headword: 'argument'
  meaning: '口論、議論、主張'
  example: 'They had an argument about money.'
  exampleTranslation: '彼らはお金のことで口論をしました。'
