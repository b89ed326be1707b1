- id: word-adult
  headword: 'adult'
  meaning: '大人、成人'
  example: 'Tickets are eight dollars for adults.'
  exampleTranslation: 'チケットは大人8ドルです。'
- id: word-bill
  headword: 'bill'
  meaning: '請求書、勘定、紙幣'
  example: 'Could we have the bill, please?'
  exampleTranslation: 'お勘定をお願いできますか。'
- id: word-search
  headword: 'search'
  meaning: '捜索、検索'
  example: 'The search for the missing dog continues.'
  exampleTranslation: '行方不明の犬の捜索は続いています。'
- id: word-oil
  headword: 'oil'
  meaning: '油、石油'
  example: 'Heat a little oil in the pan.'
  exampleTranslation: 'フライパンで少量の油を熱してください。'
- id: word-author
  headword: 'author'
  meaning: '著者、作家'
  example: 'Who is the author of this novel?'
  exampleTranslation: 'この小説の著者はだれですか。'
- id: word-exercise
  headword: 'exercise'
  meaning: '運動、練習問題'
  example: 'Walking is good exercise for everyone.'
  exampleTranslation: '歩くことはだれにとってもよい運動です。'
- id: word-debate
  headword: 'debate'
  meaning: '討論、ディベート'
  example: 'Our class held a debate on school rules.'
  exampleTranslation: '私たちのクラスは校則について討論を行いました。'
- id: word-ring
  headword: 'ring'
  meaning: '指輪、輪'
  example: 'She wears a gold ring on her finger.'
  exampleTranslation: '彼女は指に金の指輪をはめています。'
- id: word-direction
  headword: 'direction'
  meaning: '方向、指示'
  example: 'We were walking in the wrong direction.'
  exampleTranslation: '私たちは間違った方向に歩いていました。'
- id: word-screen
  headword: 'screen'
  meaning: '画面、スクリーン'
  example: 'I dropped my phone and cracked the screen.'
  exampleTranslation: '携帯電話を落として画面にひびを入れてしまいました。'
- id: word-track
  headword: 'track'
  meaning: '（競技場の）トラック、線路、跡'
  example: 'We ran around the track five times.'
  exampleTranslation: '私たちはトラックを5周走りました。'
- id: word-rock
  headword: 'rock'
  meaning: '岩、ロック音楽'
  example: 'A huge rock was blocking the road.'
  exampleTranslation: '巨大な岩が道をふさいでいました。'
- id: word-university
  headword: 'university'
  meaning: '大学、総合大学'
  example: 'He studies law at a university in Kyoto.'
  exampleTranslation: '彼は京都の大学で法律を学んでいます。'
- id: word-agency
  headword: 'agency'
  meaning: '代理店、機関'
  example: 'We booked the tour through a travel agency.'
  exampleTranslation: '私たちは旅行代理店を通してツアーを予約しました。'
- id: word-weight
  headword: 'weight'
  meaning: '重さ、体重'
  example: 'The price depends on the weight of the box.'
  exampleTranslation: '値段は箱の重さによって決まります。'
- id: word-shape
  headword: 'shape'
  meaning: '形'
  example: 'She made cookies in the shape of stars.'
  exampleTranslation: '彼女は星の形をしたクッキーを作りました。'
- id: word-communication
  headword: 'communication'
  meaning: '意思の疎通、コミュニケーション'
  example: 'Gestures are an important part of communication.'
  exampleTranslation: '身ぶりはコミュニケーションの大切な一部です。'
- id: word-generation
  headword: 'generation'
  meaning: '世代'
  example: 'Three generations live together in our house.'
  exampleTranslation: 'わが家では3世代が一緒に暮らしています。'
- id: word-difficulty
  headword: 'difficulty'
  meaning: '困難、難しさ'
  example: 'She faced many difficulties in her first year.'
  exampleTranslation: '彼女は1年目に多くの困難に直面しました。'
- id: word-survey
  headword: 'survey'
  meaning: '調査'
  example: 'According to the survey, most students walk to school.'
  exampleTranslation: 'その調査によると、ほとんどの生徒が歩いて通学しています。'
- id: word-request
  headword: 'request'
  meaning: '頼み、要望'
  example: 'The library added more seats at our request.'
  exampleTranslation: '図書館は私たちの要望に応じて席を増やしました。'
- id: word-exchange
  headword: 'exchange'
  meaning: '交換、交流'
  example: 'We had a gift exchange at the party.'
  exampleTranslation: '私たちはパーティーでプレゼントの交換をしました。'
- id: word-budget
  headword: 'budget'
  meaning: '予算'
  example: 'That hotel is over our budget.'
  exampleTranslation: 'あのホテルは私たちの予算を超えています。'
- id: word-blood
  headword: 'blood'
  meaning: '血、血液'
  example: 'The heart sends blood around the body.'
  exampleTranslation: '心臓は全身に血液を送ります。'
- id: word-scene
  headword: 'scene'
  meaning: '場面、現場、光景'
  example: 'The last scene made me cry.'
  exampleTranslation: '最後の場面で私は泣きました。'
- id: word-committee
  headword: 'committee'
  meaning: '委員会'
  example: 'The festival committee meets every Tuesday.'
  exampleTranslation: '祭りの実行委員会は毎週火曜日に集まります。'
- id: word-advice
  headword: 'advice'
  meaning: '助言、アドバイス'
  example: 'Let me give you some advice.'
  exampleTranslation: '少しアドバイスをさせてください。'
- id: word-text
  headword: 'text'
  meaning: '文章、本文、（携帯電話の）メッセージ'
  example: 'Read the text and answer the questions.'
  exampleTranslation: '本文を読んで質問に答えなさい。'
- id: word-title
  headword: 'title'
  meaning: '題名、タイトル'
  example: "I can't remember the title of that song."
  exampleTranslation: 'あの歌の題名が思い出せません。'
- id: word-sample
  headword: 'sample'
  meaning: '見本、試供品'
  example: 'The store is giving away free samples.'
  exampleTranslation: 'その店は無料の試供品を配っています。'
- id: word-tour
  headword: 'tour'
  meaning: '見学、旅行、ツアー'
  example: 'We joined a tour of the chocolate factory.'
  exampleTranslation: '私たちはチョコレート工場の見学に参加しました。'
- id: word-software
  headword: 'software'
  meaning: 'ソフトウェア'
  example: 'You need to update the software first.'
  exampleTranslation: 'まずソフトウェアを更新する必要があります。'
- id: word-attitude
  headword: 'attitude'
  meaning: '態度、考え方'
  example: 'She has a positive attitude toward her work.'
  exampleTranslation: '彼女は仕事に前向きな態度で取り組んでいます。'
- id: word-truth
  headword: 'truth'
  meaning: '真実、本当のこと'
  example: 'Please tell me the truth about it.'
  exampleTranslation: 'それについて本当のことを話してください。'
- id: word-speed
  headword: 'speed'
  meaning: '速さ、速度'
  example: 'Reduce your speed near the school.'
  exampleTranslation: '学校の近くでは速度を落としなさい。'
- id: word-seafood
  headword: 'seafood'
  meaning: '魚介類、シーフード'
  example: 'This port town is famous for fresh seafood.'
  exampleTranslation: 'この港町は新鮮な魚介類で有名です。'
- id: word-reply
  headword: 'reply'
  meaning: '返事'
  example: "I'm sorry for my late reply."
  exampleTranslation: '返事が遅くなってすみません。'
- id: word-suit
  headword: 'suit'
  meaning: 'スーツ'
  example: 'He wore a dark suit to the interview.'
  exampleTranslation: '彼は面接に黒っぽいスーツを着ていきました。'
- id: word-lamp
  headword: 'lamp'
  meaning: 'ランプ、電気スタンド'
  example: 'He turned on the lamp to read.'
  exampleTranslation: '彼は本を読むために電気スタンドをつけました。'
- id: word-crime
  headword: 'crime'
  meaning: '犯罪'
  example: 'There is very little crime in this town.'
  exampleTranslation: 'この町には犯罪がほとんどありません。'
- id: word-favor
  headword: 'favor'
  meaning: '親切な行為、頼みごと、賛成'
  example: 'Can I ask you a favor?'
  exampleTranslation: '1つ頼みごとをしてもいいですか。'
- id: word-heat
  headword: 'heat'
  meaning: '熱、暑さ'
  example: "I can't stand this summer heat."
  exampleTranslation: 'この夏の暑さには耐えられません。'
- id: word-importance
  headword: 'importance'
  meaning: '重要性、大切さ'
  example: 'The coach taught us the importance of teamwork.'
  exampleTranslation: 'コーチは私たちにチームワークの大切さを教えてくれました。'
- id: word-mistake
  headword: 'mistake'
  meaning: '間違い、誤り'
  example: "Don't be afraid of making mistakes."
  exampleTranslation: '間違いをすることを恐れてはいけません。'
- id: word-expert
  headword: 'expert'
  meaning: '専門家'
  example: 'Experts say that teenagers need more sleep.'
  exampleTranslation: '10代の若者にはもっと睡眠が必要だと専門家は言います。'
- id: word-wave
  headword: 'wave'
  meaning: '波'
  example: 'The waves are too high for swimming today.'
  exampleTranslation: '今日は波が高すぎて泳げません。'
- id: word-audience
  headword: 'audience'
  meaning: '聴衆、観客'
  example: 'The audience stood up and clapped.'
  exampleTranslation: '観客は立ち上がって拍手しました。'
- id: word-escalator
  headword: 'escalator'
  meaning: 'エスカレーター'
  example: 'Please stand still on the escalator.'
  exampleTranslation: 'エスカレーターでは立ち止まってください。'
- id: word-lane
  headword: 'lane'
  meaning: '車線、小道'
  example: 'This lane is for buses only.'
  exampleTranslation: 'この車線はバス専用です。'
- id: word-crowd
  headword: 'crowd'
  meaning: '群衆、人混み'
  example: 'I lost my friend in the crowd.'
  exampleTranslation: '人混みの中で友達とはぐれました。'
- id: word-stadium
  headword: 'stadium'
  meaning: '競技場、スタジアム'
  example: 'Thousands of fans filled the stadium.'
  exampleTranslation: '何千人ものファンが競技場を埋めつくしました。'
- id: word-gas
  headword: 'gas'
  meaning: 'ガス、気体、ガソリン'
  example: 'Remember to turn off the gas after cooking.'
  exampleTranslation: '料理のあとは忘れずにガスを止めてください。'
- id: word-sunflower
  headword: 'sunflower'
  meaning: 'ヒマワリ'
  example: 'These sunflowers are taller than my father.'
  exampleTranslation: 'これらのヒマワリは父よりも背が高いです。'
- id: word-drawer
  headword: 'drawer'
  meaning: '引き出し'
  example: 'The scissors are in the top drawer.'
  exampleTranslation: 'はさみはいちばん上の引き出しにあります。'
- id: word-scale
  headword: 'scale'
  meaning: '規模、はかり、目盛り'
  example: 'They grow wheat on a large scale.'
  exampleTranslation: '彼らは大きな規模で小麦を栽培しています。'
- id: word-flight
  headword: 'flight'
  meaning: '（飛行機の）便、飛行'
  example: 'My flight to Sydney leaves at noon.'
  exampleTranslation: '私の乗るシドニー行きの便は正午に出発します。'
- id: word-background
  headword: 'background'
  meaning: '背景、経歴'
  example: 'You can see Mt. Fuji in the background.'
  exampleTranslation: '背景に富士山が見えます。'
- id: word-creativity
  headword: 'creativity'
  meaning: '創造性、創造力'
  example: "Art classes help develop children's creativity."
  exampleTranslation: '美術の授業は子どもの創造性を伸ばすのに役立ちます。'
- id: word-traffic
  headword: 'traffic'
  meaning: '交通、交通量'
  example: 'Traffic is heavy on Monday mornings.'
  exampleTranslation: '月曜日の朝は交通量が多いです。'
- id: word-toothbrush
  headword: 'toothbrush'
  meaning: '歯ブラシ'
  example: 'I forgot to pack my toothbrush.'
  exampleTranslation: '歯ブラシを荷物に入れ忘れました。'
- id: word-blanket
  headword: 'blanket'
  meaning: '毛布'
  example: "It's cold, so I need another blanket."
  exampleTranslation: '寒いので毛布がもう1枚必要です。'
- id: word-schedule
  headword: 'schedule'
  meaning: '予定、予定表'
  example: 'Let me check my schedule for next week.'
  exampleTranslation: '来週の予定を確認させてください。'
- id: word-speaker
  headword: 'speaker'
  meaning: '話す人、講演者、スピーカー'
  example: "Today's speaker is a famous doctor."
  exampleTranslation: '今日の講演者は有名な医師です。'
- id: word-expression
  headword: 'expression'
  meaning: '表現、表情'
  example: 'We learned some useful expressions for shopping.'
  exampleTranslation: '私たちは買い物に役立つ表現をいくつか学びました。'
- id: word-dessert
  headword: 'dessert'
  meaning: 'デザート'
  example: 'We had apple pie for dessert.'
  exampleTranslation: '私たちはデザートにアップルパイを食べました。'
- id: word-strength
  headword: 'strength'
  meaning: '力、強さ、長所'
  example: "I didn't have the strength to stand up."
  exampleTranslation: '私には立ち上がる力がありませんでした。'
- id: word-chapter
  headword: 'chapter'
  meaning: '章'
  example: 'This book has twelve short chapters.'
  exampleTranslation: 'この本には12の短い章があります。'
- id: word-secret
  headword: 'secret'
  meaning: '秘密、秘けつ'
  example: 'Can you keep a secret, Amy?'
  exampleTranslation: 'エイミー、秘密を守れますか。'
- id: word-novel
  headword: 'novel'
  meaning: '小説'
  example: 'Her first novel became a bestseller.'
  exampleTranslation: '彼女の最初の小説はベストセラーになりました。'
- id: word-pleasure
  headword: 'pleasure'
  meaning: '喜び、楽しみ'
  example: 'Growing flowers gives her great pleasure.'
  exampleTranslation: '花を育てることは彼女にとって大きな喜びです。'
- id: word-suggestion
  headword: 'suggestion'
  meaning: '提案'
  example: 'Does anyone have a better suggestion?'
  exampleTranslation: 'だれかもっとよい提案はありますか。'
- id: word-path
  headword: 'path'
  meaning: '小道、進路'
  example: 'Follow this path through the woods.'
  exampleTranslation: 'この小道をたどって森を抜けてください。'
- id: word-composer
  headword: 'composer'
  meaning: '作曲家'
  example: 'The composer wrote this music for his daughter.'
  exampleTranslation: 'その作曲家は娘のためにこの曲を書きました。'
- id: word-delay
  headword: 'delay'
  meaning: '遅れ、延期'
  example: 'The storm caused long delays at the airport.'
  exampleTranslation: '嵐のため空港で大幅な遅れが出ました。'
- id: word-fog
  headword: 'fog'
  meaning: '霧'
  example: "We couldn't see anything in the thick fog."
  exampleTranslation: '濃い霧の中では何も見えませんでした。'
- id: word-host
  headword: 'host'
  meaning: '（客を迎える）主人、主催者、司会者'
  example: 'Our host welcomed us at the door.'
  exampleTranslation: '招いてくれた家の主人が玄関で私たちを迎えてくれました。'
- id: word-refrigerator
  headword: 'refrigerator'
  meaning: '冷蔵庫'
  example: 'Put the milk back in the refrigerator.'
  exampleTranslation: '牛乳を冷蔵庫に戻しなさい。'
- id: word-barber
  headword: 'barber'
  meaning: '理容師、床屋'
  example: 'The barber cut my hair too short.'
  exampleTranslation: '理容師は私の髪を短く切りすぎました。'
- id: word-tradition
  headword: 'tradition'
  meaning: '伝統、しきたり'
  example: "Eating soba on New Year's Eve is a tradition."
  exampleTranslation: '大みそかにそばを食べるのは伝統です。'
- id: word-cash
  headword: 'cash'
  meaning: '現金'
  example: 'Sorry, we only accept cash here.'
  exampleTranslation: '申し訳ありませんが、こちらでは現金しか使えません。'
- id: word-award
  headword: 'award'
  meaning: '賞'
  example: 'The movie won an award for its music.'
  exampleTranslation: 'その映画は音楽で賞を取りました。'
- id: word-code
  headword: 'code'
  meaning: '暗号、コード'
  example: 'Enter this code to get a discount.'
  exampleTranslation: '割引を受けるには、このコードを入力してください。'
- id: word-accident
  headword: 'accident'
  meaning: '事故、偶然'
  example: 'Luckily, nobody was hurt in the accident.'
  exampleTranslation: '幸い、その事故でけがをした人はいませんでした。'
- id: word-wisdom
  headword: 'wisdom'
  meaning: '知恵'
  example: 'Old sayings are full of wisdom.'
  exampleTranslation: '昔のことわざには知恵が詰まっています。'
- id: word-balcony
  headword: 'balcony'
  meaning: 'バルコニー'
  example: 'We dry our laundry on the balcony.'
  exampleTranslation: '私たちはバルコニーに洗濯物を干します。'
- id: word-traffic-light
  headword: 'traffic light'
  meaning: '信号、信号機'
  example: 'Wait until the traffic light turns green.'
  exampleTranslation: '信号が青になるまで待ちなさい。'
- id: word-soldier
  headword: 'soldier'
  meaning: '兵士'
  example: 'The soldiers came home after the war.'
  exampleTranslation: '戦争のあと、兵士たちは故郷へ帰りました。'
- id: word-shock
  headword: 'shock'
  meaning: '衝撃、ショック'
  example: 'The sad news was a shock to everyone.'
  exampleTranslation: 'その悲しい知らせはみんなにとって衝撃でした。'
- id: word-pack
  headword: 'pack'
  meaning: '包み、1箱、パック'
  example: 'She bought a pack of six eggs.'
  exampleTranslation: '彼女は6個入りの卵を1パック買いました。'
- id: word-suitcase
  headword: 'suitcase'
  meaning: 'スーツケース'
  example: 'Have you packed your suitcase for the trip?'
  exampleTranslation: '旅行の荷物をスーツケースに詰めましたか。'
- id: word-visitor
  headword: 'visitor'
  meaning: '訪問者、観光客'
  example: 'All visitors must wear a name tag.'
  exampleTranslation: '訪問者は全員、名札をつけなければなりません。'
- id: word-freedom
  headword: 'freedom'
  meaning: '自由'
  example: 'Students have the freedom to choose their classes.'
  exampleTranslation: '生徒には授業を選ぶ自由があります。'
- id: word-branch
  headword: 'branch'
  meaning: '枝、支店'
  example: 'A small bird is sitting on the branch.'
  exampleTranslation: '小さな鳥が枝にとまっています。'
- id: word-nationality
  headword: 'nationality'
  meaning: '国籍'
  example: 'Students of many nationalities study here.'
  exampleTranslation: 'ここではさまざまな国籍の学生が学んでいます。'
- id: word-pepper
  headword: 'pepper'
  meaning: 'こしょう、ピーマン'
  example: 'Season the meat with salt and pepper.'
  exampleTranslation: '肉に塩とこしょうで味をつけてください。'
- id: word-fashion
  headword: 'fashion'
  meaning: '流行、ファッション'
  example: 'Long skirts are in fashion this year.'
  exampleTranslation: '今年はロングスカートが流行しています。'
- id: word-danger
  headword: 'danger'
  meaning: '危険'
  example: 'Many animals are in danger of dying out.'
  exampleTranslation: '多くの動物が絶滅の危険にさらされています。'
- id: word-editor
  headword: 'editor'
  meaning: '編集者'
  example: 'The editor asked the writer to shorten the story.'
  exampleTranslation: '編集者は作家に物語を短くするよう頼みました。'
- id: word-sight
  headword: 'sight'
  meaning: '光景、視力、名所'
  example: 'The rainbow was a beautiful sight.'
  exampleTranslation: 'その虹は美しい光景でした。'
- id: word-container
  headword: 'container'
  meaning: '容器、コンテナ'
  example: 'Keep the leftover rice in a plastic container.'
  exampleTranslation: '残ったご飯はプラスチックの容器に入れておいてください。'
