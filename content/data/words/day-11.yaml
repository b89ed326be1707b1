- id: word-disadvantage
  headword: 'disadvantage'
  meaning: '不利な点、欠点'
  example: 'The main disadvantage of this plan is the cost.'
  exampleTranslation: 'この計画の主な欠点は費用です。'
- id: word-castle
  headword: 'castle'
  meaning: '城'
  example: 'High stone walls surround the castle.'
  exampleTranslation: '高い石垣がその城を囲んでいます。'
- id: word-countryside
  headword: 'countryside'
  meaning: 'いなか、田園地帯'
  example: 'They left the city to live in the countryside.'
  exampleTranslation: '彼らはいなかで暮らすために都会を離れました。'
- id: word-fiction
  headword: 'fiction'
  meaning: '小説、作り話'
  example: 'Is this story fact or fiction?'
  exampleTranslation: 'この話は事実ですか、それとも作り話ですか。'
- id: word-midnight
  headword: 'midnight'
  meaning: '夜の12時、真夜中'
  example: 'The last train leaves just before midnight.'
  exampleTranslation: '最終電車は夜の12時の少し前に出ます。'
- id: word-happiness
  headword: 'happiness'
  meaning: '幸せ、幸福'
  example: "Money doesn't always bring happiness."
  exampleTranslation: 'お金がいつも幸せをもたらすとは限りません。'
- id: word-sightseeing
  headword: 'sightseeing'
  meaning: '観光'
  example: 'We did some sightseeing in Rome.'
  exampleTranslation: '私たちはローマで少し観光をしました。'
- id: word-oven
  headword: 'oven'
  meaning: 'オーブン'
  example: 'Bake the pie in the oven for thirty minutes.'
  exampleTranslation: 'パイをオーブンで30分焼いてください。'
- id: word-clerk
  headword: 'clerk'
  meaning: '店員、事務員'
  example: 'A clerk helped me find the right size.'
  exampleTranslation: '店員が合うサイズを探すのを手伝ってくれました。'
- id: word-grandson
  headword: 'grandson'
  meaning: '孫息子'
  example: 'She is teaching her grandson to read.'
  exampleTranslation: '彼女は孫息子に字の読み方を教えています。'
- id: word-stranger
  headword: 'stranger'
  meaning: '見知らぬ人、不案内な人'
  example: 'Never give your address to strangers.'
  exampleTranslation: '見知らぬ人に決して住所を教えてはいけません。'
- id: word-shade
  headword: 'shade'
  meaning: '日陰、陰'
  example: "It's much cooler in the shade."
  exampleTranslation: '日陰のほうがずっと涼しいです。'
- id: word-captain
  headword: 'captain'
  meaning: '主将、船長、機長'
  example: 'Sho is the captain of our basketball team.'
  exampleTranslation: 'ショウは私たちのバスケットボールチームの主将です。'
- id: word-vocabulary
  headword: 'vocabulary'
  meaning: '語彙'
  example: 'Reading is the best way to build your vocabulary.'
  exampleTranslation: '読書は語彙を増やすいちばんよい方法です。'
- id: word-leather
  headword: 'leather'
  meaning: '革'
  example: 'This wallet is made of soft leather.'
  exampleTranslation: 'この財布はやわらかい革でできています。'
- id: word-shore
  headword: 'shore'
  meaning: '岸、海岸'
  example: 'We swam back to the shore.'
  exampleTranslation: '私たちは泳いで岸に戻りました。'
- id: word-slice
  headword: 'slice'
  meaning: '（薄い）1切れ、1枚'
  example: 'He ate three slices of pizza.'
  exampleTranslation: '彼はピザを3切れ食べました。'
- id: word-dinosaur
  headword: 'dinosaur'
  meaning: '恐竜'
  example: 'Some dinosaurs were as small as chickens.'
  exampleTranslation: '恐竜の中にはニワトリほどの小さなものもいました。'
- id: word-athlete
  headword: 'athlete'
  meaning: '運動選手'
  example: 'These athletes train six hours a day.'
  exampleTranslation: 'この運動選手たちは1日に6時間トレーニングをします。'
- id: word-earthquake
  headword: 'earthquake'
  meaning: '地震'
  example: 'Get under a desk during an earthquake.'
  exampleTranslation: '地震のときは机の下に入りなさい。'
- id: word-dentist
  headword: 'dentist'
  meaning: '歯医者、歯科医'
  example: 'The dentist told me to brush more carefully.'
  exampleTranslation: '歯医者は私にもっとていねいに歯をみがくように言いました。'
- id: word-website
  headword: 'website'
  meaning: 'ウェブサイト'
  example: 'You can book a room on our website.'
  exampleTranslation: '当ホテルのウェブサイトでお部屋を予約できます。'
- id: word-cheek
  headword: 'cheek'
  meaning: 'ほお'
  example: 'Her cheeks were red from the cold.'
  exampleTranslation: '彼女のほおは寒さで赤くなっていました。'
- id: word-sunglasses
  headword: 'sunglasses'
  meaning: 'サングラス'
  example: 'Sunglasses protect your eyes from strong light.'
  exampleTranslation: 'サングラスは強い光から目を守ります。'
- id: word-service
  headword: 'service'
  meaning: 'サービス、接客、（交通の）便'
  example: 'The service at this restaurant is excellent.'
  exampleTranslation: 'このレストランのサービスはすばらしいです。'
- id: word-process
  headword: 'process'
  meaning: '過程、工程'
  example: 'We learned about the process of making cheese.'
  exampleTranslation: '私たちはチーズを作る工程について学びました。'
- id: word-record
  headword: 'record'
  meaning: '記録、レコード'
  example: 'She broke the world record in swimming.'
  exampleTranslation: '彼女は水泳で世界記録を破りました。'
- id: word-development
  headword: 'development'
  meaning: '発達、発展、開発'
  example: "Play is important for a child's development."
  exampleTranslation: '遊びは子どもの発達にとって大切です。'
- id: word-policy
  headword: 'policy'
  meaning: '方針、政策'
  example: "What is your store's policy on returns?"
  exampleTranslation: '返品についてのお店の方針はどうなっていますか。'
- id: word-community
  headword: 'community'
  meaning: '地域社会、共同体'
  example: 'The festival brings our community together.'
  exampleTranslation: 'その祭りは私たちの地域社会を1つにします。'
- id: word-land
  headword: 'land'
  meaning: '土地、陸'
  example: 'This land is good for growing rice.'
  exampleTranslation: 'この土地は米を育てるのに適しています。'
- id: word-charge
  headword: 'charge'
  meaning: '料金、責任'
  example: 'There is no charge for children under six.'
  exampleTranslation: '6歳未満の子どもには料金がかかりません。'
- id: word-relationship
  headword: 'relationship'
  meaning: '関係'
  example: 'I have a good relationship with my neighbors.'
  exampleTranslation: '私は近所の人たちとよい関係にあります。'
- id: word-amount
  headword: 'amount'
  meaning: '量、金額'
  example: 'Add a small amount of salt.'
  exampleTranslation: '少量の塩を加えてください。'
- id: word-organization
  headword: 'organization'
  meaning: '組織、団体'
  example: 'This organization helps children in need.'
  exampleTranslation: 'この団体は困っている子どもたちを支援しています。'
- id: word-project
  headword: 'project'
  meaning: '計画、事業、研究課題'
  example: "We're working on a science project together."
  exampleTranslation: '私たちは一緒に理科の研究課題に取り組んでいます。'
- id: word-rest
  headword: 'rest'
  meaning: '休息、残り'
  example: 'You look tired, so get some rest.'
  exampleTranslation: '疲れているようだから、少し休息をとりなさい。'
- id: word-industry
  headword: 'industry'
  meaning: '産業、工業'
  example: 'Fishing is the main industry on this island.'
  exampleTranslation: '漁業はこの島の主要な産業です。'
- id: word-benefit
  headword: 'benefit'
  meaning: '利益、利点、恩恵'
  example: 'Daily exercise has many health benefits.'
  exampleTranslation: '毎日の運動には健康上の利点がたくさんあります。'
- id: word-risk
  headword: 'risk'
  meaning: '危険性、リスク'
  example: 'Smoking increases the risk of heart disease.'
  exampleTranslation: '喫煙は心臓病の危険性を高めます。'
- id: word-percent
  headword: 'percent'
  meaning: 'パーセント'
  example: 'Sixty percent of the students answered yes.'
  exampleTranslation: '生徒の60パーセントが「はい」と答えました。'
- id: word-total
  headword: 'total'
  meaning: '合計'
  example: 'Your total comes to eighteen dollars.'
  exampleTranslation: '合計は18ドルになります。'
- id: word-limit
  headword: 'limit'
  meaning: '制限、限度'
  example: 'The time limit for this test is fifty minutes.'
  exampleTranslation: 'このテストの制限時間は50分です。'
- id: word-president
  headword: 'president'
  meaning: '大統領、社長、会長'
  example: 'The French president will visit Japan next week.'
  exampleTranslation: 'フランスの大統領が来週日本を訪れます。'
- id: word-employee
  headword: 'employee'
  meaning: '従業員'
  example: 'This company has about two hundred employees.'
  exampleTranslation: 'この会社には約200人の従業員がいます。'
- id: word-region
  headword: 'region'
  meaning: '地域、地方'
  example: 'This region is famous for its green tea.'
  exampleTranslation: 'この地方は緑茶で有名です。'
- id: word-growth
  headword: 'growth'
  meaning: '成長、増加'
  example: 'Warm weather speeds up the growth of plants.'
  exampleTranslation: '暖かい天候は植物の成長を速めます。'
- id: word-economy
  headword: 'economy'
  meaning: '経済'
  example: 'Tourists are important to the local economy.'
  exampleTranslation: '観光客は地元の経済にとって重要です。'
- id: word-function
  headword: 'function'
  meaning: '機能、働き'
  example: 'This watch has many useful functions.'
  exampleTranslation: 'この腕時計には便利な機能がたくさんあります。'
- id: word-environment
  headword: 'environment'
  meaning: '環境'
  example: 'What can we do to protect the environment?'
  exampleTranslation: '環境を守るために私たちは何ができるでしょうか。'
- id: word-comment
  headword: 'comment'
  meaning: '意見、コメント'
  example: 'My teacher wrote helpful comments on my report.'
  exampleTranslation: '先生は私のレポートに役立つコメントを書いてくれました。'
- id: word-race
  headword: 'race'
  meaning: '競走、レース、人種'
  example: 'Daiki finished second in the race.'
  exampleTranslation: 'ダイキはその競走で2位になりました。'
- id: word-department
  headword: 'department'
  meaning: '部門、売り場、学科'
  example: 'Ms. Kato works in the sales department.'
  exampleTranslation: '加藤さんは営業部門で働いています。'
- id: word-election
  headword: 'election'
  meaning: '選挙'
  example: 'Did you vote in the last election?'
  exampleTranslation: 'この前の選挙で投票しましたか。'
- id: word-tax
  headword: 'tax'
  meaning: '税金、税'
  example: 'Does this price include tax?'
  exampleTranslation: 'この値段には税金が含まれていますか。'
- id: word-movement
  headword: 'movement'
  meaning: '動き、（社会的な）運動'
  example: "Watch the dancer's hand movements carefully."
  exampleTranslation: 'ダンサーの手の動きをよく見てください。'
- id: word-treatment
  headword: 'treatment'
  meaning: '治療、扱い'
  example: 'He is receiving treatment for his bad knee.'
  exampleTranslation: '彼は悪いひざの治療を受けています。'
- id: word-score
  headword: 'score'
  meaning: '得点、点数'
  example: 'Mina got the highest score on the test.'
  exampleTranslation: 'ミナはそのテストで最高の点数を取りました。'
- id: word-energy
  headword: 'energy'
  meaning: 'エネルギー、活力'
  example: 'Turning off lights saves a lot of energy.'
  exampleTranslation: '明かりを消すと多くのエネルギーを節約できます。'
- id: word-option
  headword: 'option'
  meaning: '選択肢'
  example: 'You have two options: the bus or the train.'
  exampleTranslation: '選択肢は2つあります。バスか電車です。'
- id: word-pattern
  headword: 'pattern'
  meaning: '模様、型、パターン'
  example: 'She chose curtains with a flower pattern.'
  exampleTranslation: '彼女は花の模様のカーテンを選びました。'
- id: word-application
  headword: 'application'
  meaning: '申し込み、申込書、アプリ'
  example: 'Please send your application by May 10.'
  exampleTranslation: '5月10日までに申込書を送ってください。'
- id: word-career
  headword: 'career'
  meaning: '職業、経歴'
  example: 'She wants a career in medicine.'
  exampleTranslation: '彼女は医療関係の職業につきたいと思っています。'
- id: word-sunrise
  headword: 'sunrise'
  meaning: '日の出'
  example: 'We got up early to see the sunrise.'
  exampleTranslation: '私たちは日の出を見るために早起きしました。'
- id: word-resource
  headword: 'resource'
  meaning: '資源'
  example: 'Water is our most important natural resource.'
  exampleTranslation: '水は私たちの最も大切な天然資源です。'
- id: word-disease
  headword: 'disease'
  meaning: '病気'
  example: 'Washing your hands helps prevent disease.'
  exampleTranslation: '手を洗うことは病気の予防に役立ちます。'
- id: word-balance
  headword: 'balance'
  meaning: 'バランス、つり合い'
  example: 'He lost his balance and fell.'
  exampleTranslation: '彼はバランスを崩して転びました。'
- id: word-damage
  headword: 'damage'
  meaning: '損害、被害'
  example: 'The typhoon caused serious damage to farms.'
  exampleTranslation: '台風は農場に深刻な被害をもたらしました。'
- id: word-income
  headword: 'income'
  meaning: '収入'
  example: 'She saves ten percent of her income.'
  exampleTranslation: '彼女は収入の10パーセントを貯金しています。'
- id: word-conclusion
  headword: 'conclusion'
  meaning: '結論'
  example: 'We all came to the same conclusion.'
  exampleTranslation: '私たちは全員同じ結論に達しました。'
- id: word-object
  headword: 'object'
  meaning: '物、物体、対象'
  example: 'We saw a bright object in the sky.'
  exampleTranslation: '私たちは空に明るい物体を見ました。'
- id: word-possibility
  headword: 'possibility'
  meaning: '可能性'
  example: "There's a possibility of snow this weekend."
  exampleTranslation: '今週末は雪の可能性があります。'
- id: word-facility
  headword: 'facility'
  meaning: '施設、設備'
  example: 'The city built a new sports facility.'
  exampleTranslation: '市は新しいスポーツ施設を建てました。'
- id: word-variety
  headword: 'variety'
  meaning: '多様さ、種類'
  example: 'This shop has a wide variety of teas.'
  exampleTranslation: 'この店にはさまざまな種類のお茶があります。'
- id: word-responsibility
  headword: 'responsibility'
  meaning: '責任'
  example: 'Keeping a pet is a big responsibility.'
  exampleTranslation: 'ペットを飼うことには大きな責任が伴います。'
- id: word-reservation
  headword: 'reservation'
  meaning: '予約'
  example: 'I made a dinner reservation for four people.'
  exampleTranslation: '4人分の夕食の予約をしました。'
- id: word-ambulance
  headword: 'ambulance'
  meaning: '救急車'
  example: 'An ambulance took him to the hospital.'
  exampleTranslation: '救急車が彼を病院へ運びました。'
- id: word-stress
  headword: 'stress'
  meaning: 'ストレス、強調'
  example: 'Talking with friends helps reduce stress.'
  exampleTranslation: '友達と話すことはストレスを減らすのに役立ちます。'
- id: word-questionnaire
  headword: 'questionnaire'
  meaning: 'アンケート'
  example: 'This questionnaire takes five minutes to complete.'
  exampleTranslation: 'このアンケートは記入に5分かかります。'
- id: word-equipment
  headword: 'equipment'
  meaning: '用具、設備'
  example: 'You can rent camping equipment here.'
  exampleTranslation: 'ここではキャンプの用具を借りられます。'
- id: word-connection
  headword: 'connection'
  meaning: 'つながり、関係、接続'
  example: 'There is a connection between sleep and health.'
  exampleTranslation: '睡眠と健康の間には関係があります。'
- id: word-bakery
  headword: 'bakery'
  meaning: 'パン屋'
  example: 'That bakery sells the best rolls in town.'
  exampleTranslation: 'あのパン屋は町でいちばんおいしいロールパンを売っています。'
- id: word-housework
  headword: 'housework'
  meaning: '家事'
  example: 'Everyone in my family shares the housework.'
  exampleTranslation: 'わが家では全員で家事を分担しています。'
- id: word-relative
  headword: 'relative'
  meaning: '親せき'
  example: 'All my relatives get together in August.'
  exampleTranslation: '8月には親せきがみんな集まります。'
- id: word-progress
  headword: 'progress'
  meaning: '進歩、上達'
  example: "You're making good progress in English."
  exampleTranslation: 'あなたの英語は順調に上達していますね。'
- id: word-consumer
  headword: 'consumer'
  meaning: '消費者'
  example: 'Consumers want safe food at low prices.'
  exampleTranslation: '消費者は安全な食品を安い値段で求めています。'
- id: word-distance
  headword: 'distance'
  meaning: '距離'
  example: "What's the distance from here to the station?"
  exampleTranslation: 'ここから駅までの距離はどのくらいですか。'
- id: word-guide
  headword: 'guide'
  meaning: '案内人、ガイド、案内書'
  example: 'Our guide explained the history of the castle.'
  exampleTranslation: 'ガイドがその城の歴史を説明してくれました。'
- id: word-departure
  headword: 'departure'
  meaning: '出発'
  example: 'Please be at the gate thirty minutes before departure.'
  exampleTranslation: '出発の30分前には搭乗口にお越しください。'
- id: word-pain
  headword: 'pain'
  meaning: '痛み'
  example: 'This medicine will ease the pain.'
  exampleTranslation: 'この薬で痛みがやわらぐでしょう。'
- id: word-surface
  headword: 'surface'
  meaning: '表面'
  example: "Water covers most of the earth's surface."
  exampleTranslation: '水は地球の表面の大部分をおおっています。'
- id: word-artist
  headword: 'artist'
  meaning: '芸術家、画家'
  example: 'A local artist painted this wall.'
  exampleTranslation: '地元の芸術家がこの壁に絵をかきました。'
- id: word-volcano
  headword: 'volcano'
  meaning: '火山'
  example: 'Smoke is coming out of the volcano.'
  exampleTranslation: '火山から煙が出ています。'
- id: word-introduction
  headword: 'introduction'
  meaning: '紹介、導入、序論'
  example: 'The tour began with a short introduction to the city.'
  exampleTranslation: 'ツアーはその都市の簡単な紹介から始まりました。'
- id: word-recipe
  headword: 'recipe'
  meaning: '調理法、レシピ'
  example: 'Can I have the recipe for this soup?'
  exampleTranslation: 'このスープのレシピを教えてもらえますか。'
- id: word-improvement
  headword: 'improvement'
  meaning: '改善、上達'
  example: 'Your writing shows great improvement this month.'
  exampleTranslation: '今月、あなたの作文には大きな上達が見られます。'
- id: word-souvenir
  headword: 'souvenir'
  meaning: 'みやげ、記念品'
  example: 'I bought this key ring as a souvenir.'
  exampleTranslation: '私はみやげにこのキーホルダーを買いました。'
- id: word-failure
  headword: 'failure'
  meaning: '失敗'
  example: 'We can learn a lot from failure.'
  exampleTranslation: '私たちは失敗から多くを学べます。'
- id: word-waste
  headword: 'waste'
  meaning: 'むだ、廃棄物'
  example: 'Waiting here is a waste of time.'
  exampleTranslation: 'ここで待つのは時間のむだです。'
- id: word-marriage
  headword: 'marriage'
  meaning: '結婚、結婚生活'
  example: 'They have had a long and happy marriage.'
  exampleTranslation: '彼らは長く幸せな結婚生活を送ってきました。'
