- id: word-picnic
  headword: 'picnic'
  meaning: 'ピクニック'
  example: "It's a perfect day for a picnic."
  exampleTranslation: 'ピクニックにぴったりの日ですね。'
- id: word-ghost
  headword: 'ghost'
  meaning: '幽霊'
  example: 'Do you believe in ghosts, Mike?'
  exampleTranslation: 'マイク、あなたは幽霊を信じますか。'
- id: word-grass
  headword: 'grass'
  meaning: '草、芝生'
  example: "Please don't walk on the grass."
  exampleTranslation: '芝生の上を歩かないでください。'
- id: word-drum
  headword: 'drum'
  meaning: '太鼓、ドラム'
  example: 'We could hear drums from the festival.'
  exampleTranslation: '祭りの太鼓の音が聞こえました。'
- id: word-prince
  headword: 'prince'
  meaning: '王子'
  example: 'The young prince will be king someday.'
  exampleTranslation: 'その若い王子はいつか王になります。'
- id: word-poem
  headword: 'poem'
  meaning: '詩'
  example: 'He wrote a short poem about spring.'
  exampleTranslation: '彼は春についての短い詩を書きました。'
- id: word-festival
  headword: 'festival'
  meaning: '祭り'
  example: 'Our town holds a festival every August.'
  exampleTranslation: '私たちの町では毎年8月に祭りが開かれます。'
- id: word-vegetable
  headword: 'vegetable'
  meaning: '野菜'
  example: 'Try to eat more green vegetables.'
  exampleTranslation: '緑の野菜をもっと食べるようにしなさい。'
- id: word-knee
  headword: 'knee'
  meaning: 'ひざ'
  example: 'She fell and hurt her knee.'
  exampleTranslation: '彼女は転んでひざを痛めました。'
- id: word-sugar
  headword: 'sugar'
  meaning: '砂糖'
  example: 'This drink has too much sugar.'
  exampleTranslation: 'この飲み物には砂糖が入りすぎています。'
- id: word-jacket
  headword: 'jacket'
  meaning: '上着、ジャケット'
  example: 'Can I try on this jacket?'
  exampleTranslation: 'この上着を試着してもいいですか。'
- id: word-bus-stop
  headword: 'bus stop'
  meaning: 'バス停'
  example: 'Where is the nearest bus stop?'
  exampleTranslation: 'いちばん近いバス停はどこですか。'
- id: word-bread
  headword: 'bread'
  meaning: 'パン'
  example: 'They bake fresh bread every morning.'
  exampleTranslation: 'その店では毎朝パンを焼いています。'
- id: word-july
  headword: 'July'
  meaning: '7月'
  example: 'The rainy season usually ends in July.'
  exampleTranslation: '梅雨はたいてい7月に明けます。'
- id: word-classmate
  headword: 'classmate'
  meaning: '同級生、クラスメート'
  example: 'One of my classmates is from Brazil.'
  exampleTranslation: 'クラスメートの1人はブラジル出身です。'
- id: word-button
  headword: 'button'
  meaning: 'ボタン'
  example: 'Press this button to open the door.'
  exampleTranslation: 'ドアを開けるにはこのボタンを押してください。'
- id: word-bowl
  headword: 'bowl'
  meaning: 'どんぶり、茶わん、ボウル'
  example: 'Mix the flour and milk in a bowl.'
  exampleTranslation: '小麦粉と牛乳をボウルで混ぜてください。'
- id: word-bath
  headword: 'bath'
  meaning: '風呂、入浴'
  example: 'I take a hot bath before bed.'
  exampleTranslation: '私は寝る前に熱い風呂に入ります。'
- id: word-birthday
  headword: 'birthday'
  meaning: '誕生日'
  example: 'What do you want for your birthday?'
  exampleTranslation: '誕生日には何がほしいですか。'
- id: word-dancer
  headword: 'dancer'
  meaning: 'ダンサー、踊り手'
  example: 'The dancers moved beautifully to the music.'
  exampleTranslation: 'ダンサーたちは音楽に合わせて美しく動きました。'
- id: word-carrot
  headword: 'carrot'
  meaning: 'ニンジン'
  example: 'The children fed carrots to the horse.'
  exampleTranslation: '子どもたちは馬にニンジンをやりました。'
- id: word-pen
  headword: 'pen'
  meaning: 'ペン'
  example: 'Could I borrow your pen for a second?'
  exampleTranslation: 'ちょっとペンをお借りできますか。'
- id: word-tower
  headword: 'tower'
  meaning: '塔、タワー'
  example: 'The view from the tower was amazing.'
  exampleTranslation: '塔からの眺めはすばらしいものでした。'
- id: word-sand
  headword: 'sand'
  meaning: '砂'
  example: 'My shoes are full of sand.'
  exampleTranslation: '靴の中が砂だらけです。'
- id: word-duck
  headword: 'duck'
  meaning: 'アヒル、カモ'
  example: 'Some ducks are swimming in the pond.'
  exampleTranslation: 'カモが何羽か池で泳いでいます。'
- id: word-chicken
  headword: 'chicken'
  meaning: '鶏肉、ニワトリ'
  example: 'Cut the chicken into small pieces.'
  exampleTranslation: '鶏肉を小さく切ってください。'
- id: word-soap
  headword: 'soap'
  meaning: 'せっけん'
  example: 'This soap smells like lemons.'
  exampleTranslation: 'このせっけんはレモンのような香りがします。'
- id: word-pet
  headword: 'pet'
  meaning: 'ペット'
  example: "We can't keep pets in this apartment."
  exampleTranslation: 'このアパートではペットを飼えません。'
- id: word-musician
  headword: 'musician'
  meaning: '音楽家、ミュージシャン'
  example: 'A street musician was playing the guitar.'
  exampleTranslation: '路上ミュージシャンがギターを弾いていました。'
- id: word-shower
  headword: 'shower'
  meaning: 'シャワー、にわか雨'
  example: 'He took a shower after practice.'
  exampleTranslation: '彼は練習のあとにシャワーを浴びました。'
- id: word-cousin
  headword: 'cousin'
  meaning: 'いとこ'
  example: 'My cousin and I are the same age.'
  exampleTranslation: 'いとこと私は同い年です。'
- id: word-subway
  headword: 'subway'
  meaning: '地下鉄'
  example: "It's faster to take the subway."
  exampleTranslation: '地下鉄に乗るほうが速いです。'
- id: word-spoon
  headword: 'spoon'
  meaning: 'スプーン'
  example: 'Stir the soup with a wooden spoon.'
  exampleTranslation: '木のスプーンでスープをかき混ぜてください。'
- id: word-dolphin
  headword: 'dolphin'
  meaning: 'イルカ'
  example: 'Dolphins were swimming beside our boat.'
  exampleTranslation: 'イルカが私たちの船のそばを泳いでいました。'
- id: word-fast-food
  headword: 'fast food'
  meaning: 'ファストフード'
  example: 'I try not to eat fast food often.'
  exampleTranslation: '私はファストフードをあまり食べないようにしています。'
- id: word-cap
  headword: 'cap'
  meaning: '（野球帽などの）帽子、ふた'
  example: 'The boy is wearing a baseball cap.'
  exampleTranslation: 'その男の子は野球帽をかぶっています。'
- id: word-doll
  headword: 'doll'
  meaning: '人形'
  example: 'The little girl sleeps with her doll.'
  exampleTranslation: 'その小さな女の子は人形と一緒に寝ます。'
- id: word-blackboard
  headword: 'blackboard'
  meaning: '黒板'
  example: 'The teacher drew a map on the blackboard.'
  exampleTranslation: '先生は黒板に地図をかきました。'
- id: word-cream
  headword: 'cream'
  meaning: 'クリーム'
  example: 'The cake was topped with fresh cream.'
  exampleTranslation: 'そのケーキには生クリームがのっていました。'
- id: word-sweater
  headword: 'sweater'
  meaning: 'セーター'
  example: 'This wool sweater is really warm.'
  exampleTranslation: 'このウールのセーターは本当に暖かいです。'
- id: word-skirt
  headword: 'skirt'
  meaning: 'スカート'
  example: 'That skirt goes well with your sweater.'
  exampleTranslation: 'そのスカートはあなたのセーターによく合っています。'
- id: word-contest
  headword: 'contest'
  meaning: 'コンテスト、競技会'
  example: 'Saki won the English speech contest.'
  exampleTranslation: 'サキは英語のスピーチコンテストで優勝しました。'
- id: word-brush
  headword: 'brush'
  meaning: 'ブラシ、筆'
  example: 'Clean your shoes with this brush.'
  exampleTranslation: 'このブラシで靴をきれいにしなさい。'
- id: word-cooking
  headword: 'cooking'
  meaning: '料理、料理をすること'
  example: "I really miss my mother's cooking."
  exampleTranslation: '母の料理が本当に恋しいです。'
- id: word-menu
  headword: 'menu'
  meaning: 'メニュー、献立表'
  example: 'Is there any soup on the menu?'
  exampleTranslation: 'メニューにスープはありますか。'
- id: word-exam
  headword: 'exam'
  meaning: '試験'
  example: 'She studied hard for the final exam.'
  exampleTranslation: '彼女は期末試験のために一生懸命勉強しました。'
- id: word-fork
  headword: 'fork'
  meaning: 'フォーク'
  example: 'Excuse me, I dropped my fork.'
  exampleTranslation: 'すみません、フォークを落としてしまいました。'
- id: word-orange
  headword: 'orange'
  meaning: 'オレンジ、オレンジ色'
  example: 'He peeled an orange for me.'
  exampleTranslation: '彼は私にオレンジの皮をむいてくれました。'
- id: word-honey
  headword: 'honey'
  meaning: 'はちみつ'
  example: 'Add some honey to make it sweeter.'
  exampleTranslation: 'もっと甘くするには、はちみつを加えてください。'
- id: word-pig
  headword: 'pig'
  meaning: '豚'
  example: 'They raise pigs and chickens on their farm.'
  exampleTranslation: '彼らは農場で豚とニワトリを育てています。'
- id: word-shelf
  headword: 'shelf'
  meaning: '棚'
  example: "I can't reach the top shelf."
  exampleTranslation: 'いちばん上の棚に手が届きません。'
- id: word-cow
  headword: 'cow'
  meaning: '牛、乳牛'
  example: 'The farmer milks his cows twice a day.'
  exampleTranslation: 'その農場主は1日に2回牛の乳をしぼります。'
- id: word-strawberry
  headword: 'strawberry'
  meaning: 'イチゴ'
  example: 'We picked strawberries at a farm.'
  exampleTranslation: '私たちは農園でイチゴを摘みました。'
- id: word-cheese
  headword: 'cheese'
  meaning: 'チーズ'
  example: "I'd like extra cheese on my pizza."
  exampleTranslation: 'ピザのチーズを増量してください。'
- id: word-guitar
  headword: 'guitar'
  meaning: 'ギター'
  example: 'Taro practices the guitar every night.'
  exampleTranslation: 'タロウは毎晩ギターを練習します。'
- id: word-flag
  headword: 'flag'
  meaning: '旗'
  example: 'Fans waved flags and cheered loudly.'
  exampleTranslation: 'ファンは旗を振って大きな声援を送りました。'
- id: word-piano
  headword: 'piano'
  meaning: 'ピアノ'
  example: 'Someone is playing the piano next door.'
  exampleTranslation: '隣の家でだれかがピアノを弾いています。'
- id: word-moon
  headword: 'moon'
  meaning: '（天体の）月'
  example: 'The moon is very bright tonight.'
  exampleTranslation: '今夜は月がとても明るいです。'
- id: word-grandmother
  headword: 'grandmother'
  meaning: '祖母'
  example: 'My grandmother made this sweater for me.'
  exampleTranslation: '祖母が私にこのセーターを作ってくれました。'
- id: word-chocolate
  headword: 'chocolate'
  meaning: 'チョコレート'
  example: 'The chocolate melted in my pocket.'
  exampleTranslation: 'チョコレートがポケットの中で溶けました。'
- id: word-potato
  headword: 'potato'
  meaning: 'ジャガイモ'
  example: 'First, wash and peel the potatoes.'
  exampleTranslation: 'まず、ジャガイモを洗って皮をむきます。'
- id: word-knife
  headword: 'knife'
  meaning: 'ナイフ、包丁'
  example: 'Be careful with that sharp knife.'
  exampleTranslation: 'そのよく切れるナイフには気をつけてください。'
- id: word-grammar
  headword: 'grammar'
  meaning: '文法'
  example: 'Could you check the grammar in my essay?'
  exampleTranslation: '私の作文の文法を確認していただけますか。'
- id: word-bell
  headword: 'bell'
  meaning: 'ベル、鐘、鈴'
  example: 'Stop writing when the bell rings.'
  exampleTranslation: 'ベルが鳴ったら書くのをやめなさい。'
- id: word-uncle
  headword: 'uncle'
  meaning: 'おじ'
  example: 'My uncle runs a small noodle shop.'
  exampleTranslation: 'おじは小さなめん料理の店を営んでいます。'
- id: word-rice
  headword: 'rice'
  meaning: '米、ご飯'
  example: 'Niigata is known for its delicious rice.'
  exampleTranslation: '新潟はおいしい米で知られています。'
- id: word-sheep
  headword: 'sheep'
  meaning: '羊'
  example: 'This wool comes from sheep in New Zealand.'
  exampleTranslation: 'この羊毛はニュージーランドの羊からとれたものです。'
- id: word-tent
  headword: 'tent'
  meaning: 'テント'
  example: 'We put up our tent near the lake.'
  exampleTranslation: '私たちは湖の近くにテントを張りました。'
- id: word-lemon
  headword: 'lemon'
  meaning: 'レモン'
  example: 'I like tea with a slice of lemon.'
  exampleTranslation: '私はレモンを1切れ入れた紅茶が好きです。'
- id: word-gym
  headword: 'gym'
  meaning: '体育館、ジム'
  example: "If it rains, we'll practice in the gym."
  exampleTranslation: '雨が降ったら体育館で練習します。'
- id: word-textbook
  headword: 'textbook'
  meaning: '教科書'
  example: 'Can I look at your textbook today?'
  exampleTranslation: '今日、あなたの教科書を見せてもらえますか。'
- id: word-aunt
  headword: 'aunt'
  meaning: 'おば'
  example: 'I stayed with my aunt in Kobe.'
  exampleTranslation: '私は神戸のおばの家に泊まりました。'
- id: word-autumn
  headword: 'autumn'
  meaning: '秋'
  example: 'The days get shorter in autumn.'
  exampleTranslation: '秋には日が短くなります。'
- id: word-rose
  headword: 'rose'
  meaning: 'バラ'
  example: 'He gave her a red rose.'
  exampleTranslation: '彼は彼女に赤いバラを1本贈りました。'
- id: word-company
  headword: 'company'
  meaning: '会社'
  example: 'She works for a travel company.'
  exampleTranslation: '彼女は旅行会社に勤めています。'
- id: word-show
  headword: 'show'
  meaning: 'ショー、番組、展示会'
  example: 'The dolphin show begins at two.'
  exampleTranslation: 'イルカのショーは2時に始まります。'
- id: word-interest
  headword: 'interest'
  meaning: '興味、関心'
  example: 'Jun has a strong interest in space.'
  exampleTranslation: 'ジュンは宇宙に強い興味を持っています。'
- id: word-report
  headword: 'report'
  meaning: '報告、レポート'
  example: 'I have to write a report tonight.'
  exampleTranslation: '今夜はレポートを書かなければなりません。'
- id: word-system
  headword: 'system'
  meaning: '制度、仕組み、システム'
  example: 'Each country has its own school system.'
  exampleTranslation: 'それぞれの国に独自の学校制度があります。'
- id: word-study
  headword: 'study'
  meaning: '研究、勉強'
  example: 'A recent study shows that naps help memory.'
  exampleTranslation: '最近の研究は、昼寝が記憶に役立つことを示しています。'
- id: word-state
  headword: 'state'
  meaning: '州、状態、国家'
  example: 'Alaska is the largest state in America.'
  exampleTranslation: 'アラスカはアメリカでいちばん大きな州です。'
- id: word-fact
  headword: 'fact'
  meaning: '事実'
  example: 'Check the facts before you share the news.'
  exampleTranslation: 'そのニュースを広める前に事実を確かめなさい。'
- id: word-area
  headword: 'area'
  meaning: '地域、区域、面積'
  example: 'There are few shops in this area.'
  exampleTranslation: 'この地域には店がほとんどありません。'
- id: word-government
  headword: 'government'
  meaning: '政府'
  example: 'The government plans to build more schools.'
  exampleTranslation: '政府はもっと学校を建てる計画です。'
- id: word-issue
  headword: 'issue'
  meaning: '問題、（雑誌の）号'
  example: 'Food waste is a serious issue today.'
  exampleTranslation: '食品の廃棄は今日の深刻な問題です。'
- id: word-market
  headword: 'market'
  meaning: '市場'
  example: 'We bought fresh fish at the morning market.'
  exampleTranslation: '私たちは朝の市場で新鮮な魚を買いました。'
- id: word-second
  headword: 'second'
  meaning: '秒、少しの間'
  example: 'Heat the bread for thirty seconds.'
  exampleTranslation: 'パンを30秒温めてください。'
- id: word-offer
  headword: 'offer'
  meaning: '申し出、提供'
  example: 'Thank you for your kind offer.'
  exampleTranslation: 'ご親切な申し出をありがとうございます。'
- id: word-cost
  headword: 'cost'
  meaning: '費用、経費'
  example: 'What is the total cost of the trip?'
  exampleTranslation: '旅行の費用は全部でいくらですか。'
- id: word-level
  headword: 'level'
  meaning: '水準、レベル'
  example: 'Choose a class that matches your level.'
  exampleTranslation: '自分のレベルに合ったクラスを選んでください。'
- id: word-experience
  headword: 'experience'
  meaning: '経験、体験'
  example: 'Living abroad was a wonderful experience.'
  exampleTranslation: '海外で暮らしたことはすばらしい経験でした。'
- id: word-member
  headword: 'member'
  meaning: '一員、会員、メンバー'
  example: 'Our club has twelve members now.'
  exampleTranslation: '私たちのクラブには今12人のメンバーがいます。'
- id: word-support
  headword: 'support'
  meaning: '支え、支援、支持'
  example: "I couldn't have won without your support."
  exampleTranslation: 'あなたの支えがなかったら勝てなかったでしょう。'
- id: word-public
  headword: 'public'
  meaning: '一般の人々、大衆'
  example: 'This garden is open to the public.'
  exampleTranslation: 'この庭園は一般の人々に公開されています。'
- id: word-view
  headword: 'view'
  meaning: '眺め、見方、意見'
  example: 'Our room had a great view of the lake.'
  exampleTranslation: '私たちの部屋からは湖のすばらしい眺めが楽しめました。'
- id: word-control
  headword: 'control'
  meaning: '制御、管理、支配'
  example: 'The driver lost control on the icy road.'
  exampleTranslation: '運転手は凍った道で車の制御ができなくなりました。'
- id: word-concern
  headword: 'concern'
  meaning: '心配、関心事'
  example: "Parents have concerns about their children's safety."
  exampleTranslation: '親たちは子どもの安全を心配しています。'
- id: word-product
  headword: 'product'
  meaning: '製品、産物'
  example: 'Their products are sold in thirty countries.'
  exampleTranslation: 'その会社の製品は30か国で売られています。'
- id: word-rate
  headword: 'rate'
  meaning: '割合、率、料金'
  example: 'The birth rate is falling in many countries.'
  exampleTranslation: '多くの国で出生率が下がっています。'
- id: word-effect
  headword: 'effect'
  meaning: '効果、影響'
  example: 'Music has a relaxing effect on me.'
  exampleTranslation: '音楽には私をリラックスさせる効果があります。'
