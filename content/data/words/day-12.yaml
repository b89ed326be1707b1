- id: word-trend
  headword: 'trend'
  meaning: '傾向、流行'
  example: 'There is a growing trend toward working from home.'
  exampleTranslation: '在宅で働く傾向が強まっています。'
- id: word-safety
  headword: 'safety'
  meaning: '安全'
  example: 'For your safety, stay behind the yellow line.'
  exampleTranslation: '安全のため、黄色い線の内側にお下がりください。'
- id: word-insurance
  headword: 'insurance'
  meaning: '保険'
  example: 'Buy travel insurance before you go abroad.'
  exampleTranslation: '海外へ行く前に旅行保険に入りなさい。'
- id: word-length
  headword: 'length'
  meaning: '長さ'
  example: 'Measure the length of the table first.'
  exampleTranslation: 'まずテーブルの長さを測ってください。'
- id: word-package
  headword: 'package'
  meaning: '小包、包装'
  example: 'A package arrived for you this morning.'
  exampleTranslation: '今朝、あなたあての小包が届きました。'
- id: word-deadline
  headword: 'deadline'
  meaning: '締め切り、期限'
  example: 'When is the deadline for this report?'
  exampleTranslation: 'このレポートの締め切りはいつですか。'
- id: word-experiment
  headword: 'experiment'
  meaning: '実験'
  example: 'We did an experiment with magnets in class.'
  exampleTranslation: '私たちは授業で磁石を使った実験をしました。'
- id: word-destination
  headword: 'destination'
  meaning: '目的地、行き先'
  example: 'We reached our destination before dark.'
  exampleTranslation: '私たちは暗くなる前に目的地に着きました。'
- id: word-location
  headword: 'location'
  meaning: '場所、位置'
  example: 'This map shows the location of each restroom.'
  exampleTranslation: 'この地図にはそれぞれのトイレの場所が示されています。'
- id: word-vehicle
  headword: 'vehicle'
  meaning: '乗り物、車両'
  example: 'No vehicles may enter the park.'
  exampleTranslation: '公園内に車両は入れません。'
- id: word-taste
  headword: 'taste'
  meaning: '味、好み'
  example: 'This fruit has a sweet and sour taste.'
  exampleTranslation: 'この果物は甘ずっぱい味がします。'
- id: word-delivery
  headword: 'delivery'
  meaning: '配達'
  example: 'Delivery is free for orders over fifty dollars.'
  exampleTranslation: '50ドルを超えるご注文は配達が無料です。'
- id: word-ingredient
  headword: 'ingredient'
  meaning: '（料理の）材料、成分'
  example: 'This cake needs only four ingredients.'
  exampleTranslation: 'このケーキに必要な材料は4つだけです。'
- id: word-shortage
  headword: 'shortage'
  meaning: '不足'
  example: 'The dry summer led to a water shortage.'
  exampleTranslation: '雨の少ない夏が水不足を招きました。'
- id: word-skin
  headword: 'skin'
  meaning: '皮膚、肌、皮'
  example: 'Strong sunlight can damage your skin.'
  exampleTranslation: '強い日光は肌を傷めることがあります。'
- id: word-ferry
  headword: 'ferry'
  meaning: 'フェリー、連絡船'
  example: 'A ferry goes to the island twice a day.'
  exampleTranslation: 'フェリーが1日に2回その島へ行きます。'
- id: word-confidence
  headword: 'confidence'
  meaning: '自信、信頼'
  example: 'Winning the contest gave her confidence.'
  exampleTranslation: 'コンテストでの優勝が彼女に自信を与えました。'
- id: word-graph
  headword: 'graph'
  meaning: 'グラフ'
  example: 'The graph compares sales in three cities.'
  exampleTranslation: 'そのグラフは3つの都市の売り上げを比べています。'
- id: word-signal
  headword: 'signal'
  meaning: '合図、信号'
  example: 'Start running when I give the signal.'
  exampleTranslation: '私が合図をしたら走り始めなさい。'
- id: word-literature
  headword: 'literature'
  meaning: '文学'
  example: 'She teaches Japanese literature at a university.'
  exampleTranslation: '彼女は大学で日本文学を教えています。'
- id: word-device
  headword: 'device'
  meaning: '装置、機器'
  example: 'Turn off all electronic devices during the exam.'
  exampleTranslation: '試験中はすべての電子機器の電源を切りなさい。'
- id: word-courage
  headword: 'courage'
  meaning: '勇気'
  example: 'It takes courage to say no.'
  exampleTranslation: '「いいえ」と言うには勇気がいります。'
- id: word-atmosphere
  headword: 'atmosphere'
  meaning: '雰囲気、大気'
  example: 'This cafe has a warm, friendly atmosphere.'
  exampleTranslation: 'このカフェには温かく親しみやすい雰囲気があります。'
- id: word-flavor
  headword: 'flavor'
  meaning: '風味、味'
  example: 'Which flavor of ice cream do you want?'
  exampleTranslation: 'どの味のアイスクリームがほしいですか。'
- id: word-fuel
  headword: 'fuel'
  meaning: '燃料'
  example: 'Small cars use less fuel than big ones.'
  exampleTranslation: '小さな車は大きな車より使う燃料が少ないです。'
- id: word-breath
  headword: 'breath'
  meaning: '息、呼吸'
  example: 'Take a deep breath and relax.'
  exampleTranslation: '深く息を吸ってリラックスしてください。'
- id: word-engine
  headword: 'engine'
  meaning: 'エンジン'
  example: "Turn off the engine while you're parked."
  exampleTranslation: '駐車中はエンジンを切ってください。'
- id: word-biology
  headword: 'biology'
  meaning: '生物学'
  example: 'In biology, we learned how cells divide.'
  exampleTranslation: '生物学で、細胞がどのように分裂するかを学びました。'
- id: word-researcher
  headword: 'researcher'
  meaning: '研究者'
  example: 'Researchers are studying how birds find their way.'
  exampleTranslation: '研究者たちは鳥がどのように進路を見つけるのかを調べています。'
- id: word-participant
  headword: 'participant'
  meaning: '参加者'
  example: 'Each participant will receive a free T-shirt.'
  exampleTranslation: '参加者はそれぞれ無料のTシャツをもらえます。'
- id: word-recycling
  headword: 'recycling'
  meaning: 'リサイクル、再生利用'
  example: 'We collect cans and bottles for recycling.'
  exampleTranslation: '私たちはリサイクルのために缶とびんを集めています。'
- id: word-discount
  headword: 'discount'
  meaning: '割引'
  example: 'Students get a twenty percent discount.'
  exampleTranslation: '学生は20パーセントの割引を受けられます。'
- id: word-instruction
  headword: 'instruction'
  meaning: '指示、（複数形で）説明書'
  example: 'Listen carefully and follow my instructions.'
  exampleTranslation: 'よく聞いて私の指示に従ってください。'
- id: word-presentation
  headword: 'presentation'
  meaning: '発表、プレゼンテーション'
  example: 'Our group gave a presentation on recycling.'
  exampleTranslation: '私たちのグループはリサイクルについて発表をしました。'
- id: word-neighborhood
  headword: 'neighborhood'
  meaning: '近所、地域'
  example: 'A new bakery opened in my neighborhood.'
  exampleTranslation: 'うちの近所に新しいパン屋が開店しました。'
- id: word-religion
  headword: 'religion'
  meaning: '宗教'
  example: 'People of different religions live in this city.'
  exampleTranslation: 'この都市にはさまざまな宗教の人々が住んでいます。'
- id: word-teammate
  headword: 'teammate'
  meaning: 'チームメート'
  example: 'He passed the ball to a teammate.'
  exampleTranslation: '彼はチームメートにボールをパスしました。'
- id: word-impression
  headword: 'impression'
  meaning: '印象'
  example: 'What was your first impression of Japan?'
  exampleTranslation: '日本の第一印象はどうでしたか。'
- id: word-firework
  headword: 'firework'
  meaning: '花火'
  example: 'We watched the fireworks from the bridge.'
  exampleTranslation: '私たちは橋から花火を見ました。'
- id: word-reward
  headword: 'reward'
  meaning: 'ほうび、報酬'
  example: 'Give the dog a snack as a reward.'
  exampleTranslation: 'ほうびとして犬におやつをあげてください。'
- id: word-professor
  headword: 'professor'
  meaning: '教授'
  example: 'Her mother is a professor of history.'
  exampleTranslation: '彼女のお母さんは歴史学の教授です。'
- id: word-gap
  headword: 'gap'
  meaning: 'すき間、隔たり'
  example: 'Watch the gap between the train and the platform.'
  exampleTranslation: '電車とホームの間のすき間にご注意ください。'
- id: word-victory
  headword: 'victory'
  meaning: '勝利'
  example: "The whole town celebrated the team's victory."
  exampleTranslation: '町中がチームの勝利を祝いました。'
- id: word-emotion
  headword: 'emotion'
  meaning: '感情'
  example: 'He rarely shows his emotions in public.'
  exampleTranslation: '彼は人前でめったに感情を表しません。'
- id: word-phrase
  headword: 'phrase'
  meaning: '言い回し、句'
  example: 'Learn a few simple phrases before your trip.'
  exampleTranslation: '旅行の前に簡単な言い回しをいくつか覚えなさい。'
- id: word-helmet
  headword: 'helmet'
  meaning: 'ヘルメット'
  example: 'Always wear a helmet when you ride a bike.'
  exampleTranslation: '自転車に乗るときは必ずヘルメットをかぶりなさい。'
- id: word-injury
  headword: 'injury'
  meaning: 'けが'
  example: 'She missed the game because of a leg injury.'
  exampleTranslation: '彼女は脚のけがのため試合を欠場しました。'
- id: word-warning
  headword: 'warning'
  meaning: '警告、警報'
  example: 'Schools closed because of a heavy rain warning.'
  exampleTranslation: '大雨警報のため学校は休みになりました。'
- id: word-plastic
  headword: 'plastic'
  meaning: 'プラスチック'
  example: 'We should use less plastic every day.'
  exampleTranslation: '私たちは毎日使うプラスチックを減らすべきです。'
- id: word-clinic
  headword: 'clinic'
  meaning: '診療所、医院'
  example: 'The island has one clinic and one doctor.'
  exampleTranslation: 'その島には診療所が1つあり、医師が1人います。'
- id: word-graduation
  headword: 'graduation'
  meaning: '卒業'
  example: 'What are your plans after graduation?'
  exampleTranslation: '卒業後の予定はどうなっていますか。'
- id: word-climate
  headword: 'climate'
  meaning: '気候'
  example: 'Okinawa has a warm climate all year.'
  exampleTranslation: '沖縄は一年中暖かい気候です。'
- id: word-sunset
  headword: 'sunset'
  meaning: '日没、夕焼け'
  example: "Let's get back to the hotel before sunset."
  exampleTranslation: '日没前にホテルへ戻りましょう。'
- id: word-illness
  headword: 'illness'
  meaning: '病気'
  example: 'He returned to work after a long illness.'
  exampleTranslation: '彼は長い病気のあと仕事に復帰しました。'
- id: word-volunteer
  headword: 'volunteer'
  meaning: 'ボランティア、志願者'
  example: 'Volunteers clean this beach every month.'
  exampleTranslation: 'ボランティアが毎月この浜辺を掃除しています。'
- id: word-trash
  headword: 'trash'
  meaning: 'ごみ'
  example: 'Please take your trash home with you.'
  exampleTranslation: 'ごみは家に持ち帰ってください。'
- id: word-crop
  headword: 'crop'
  meaning: '作物、収穫高'
  example: 'Corn is the main crop in this area.'
  exampleTranslation: 'トウモロコシはこの地域の主要な作物です。'
- id: word-origin
  headword: 'origin'
  meaning: '起源、由来'
  example: 'Do you know the origin of your name?'
  exampleTranslation: '自分の名前の由来を知っていますか。'
- id: word-achievement
  headword: 'achievement'
  meaning: '達成、業績'
  example: 'Her achievements in science are known worldwide.'
  exampleTranslation: '彼女の科学における業績は世界中で知られています。'
- id: word-scholarship
  headword: 'scholarship'
  meaning: '奨学金'
  example: 'He got a scholarship to study in America.'
  exampleTranslation: '彼はアメリカで学ぶための奨学金を得ました。'
- id: word-prize
  headword: 'prize'
  meaning: '賞、賞品'
  example: 'Her painting won first prize this year.'
  exampleTranslation: '彼女の絵は今年1等賞を取りました。'
- id: word-wing
  headword: 'wing'
  meaning: '翼、羽'
  example: 'The eagle spread its wings and flew away.'
  exampleTranslation: 'ワシは翼を広げて飛び去りました。'
- id: word-electricity
  headword: 'electricity'
  meaning: '電気'
  example: 'These buses run on electricity, not gas.'
  exampleTranslation: 'これらのバスはガソリンではなく電気で走ります。'
- id: word-preparation
  headword: 'preparation'
  meaning: '準備'
  example: 'Preparations for the festival are going well.'
  exampleTranslation: '祭りの準備は順調に進んでいます。'
- id: word-assignment
  headword: 'assignment'
  meaning: '課題、宿題'
  example: 'This history assignment is due on Monday.'
  exampleTranslation: 'この歴史の課題は月曜日が提出期限です。'
- id: word-arrival
  headword: 'arrival'
  meaning: '到着'
  example: 'Snow delayed the arrival of our train.'
  exampleTranslation: '雪で私たちの電車の到着が遅れました。'
- id: word-refund
  headword: 'refund'
  meaning: '払い戻し、返金'
  example: 'Can I get a refund for this ticket?'
  exampleTranslation: 'このチケットの払い戻しを受けられますか。'
- id: word-candle
  headword: 'candle'
  meaning: 'ろうそく'
  example: 'She blew out the candles on her cake.'
  exampleTranslation: '彼女はケーキのろうそくを吹き消しました。'
- id: word-routine
  headword: 'routine'
  meaning: '日課、決まった手順'
  example: 'Jogging is part of my morning routine.'
  exampleTranslation: 'ジョギングは私の朝の日課の1つです。'
- id: word-backpack
  headword: 'backpack'
  meaning: 'リュックサック'
  example: 'He carries his books in a backpack.'
  exampleTranslation: '彼は本をリュックサックに入れて持ち運びます。'
- id: word-disaster
  headword: 'disaster'
  meaning: '災害'
  example: 'Keep extra water in case of a disaster.'
  exampleTranslation: '災害に備えて予備の水を用意しておきなさい。'
- id: word-height
  headword: 'height'
  meaning: '高さ、身長'
  example: 'My brother and I are the same height.'
  exampleTranslation: '兄と私は同じ身長です。'
- id: word-muscle
  headword: 'muscle'
  meaning: '筋肉'
  example: 'Stretch your muscles before you run.'
  exampleTranslation: '走る前に筋肉を伸ばしなさい。'
- id: word-platform
  headword: 'platform'
  meaning: '（駅の）ホーム'
  example: 'Which platform does the train leave from?'
  exampleTranslation: 'その電車はどのホームから出ますか。'
- id: word-password
  headword: 'password'
  meaning: 'パスワード'
  example: "Don't tell anyone your password."
  exampleTranslation: 'パスワードはだれにも教えてはいけません。'
- id: word-wildlife
  headword: 'wildlife'
  meaning: '野生生物'
  example: 'This national park protects local wildlife.'
  exampleTranslation: 'この国立公園は地域の野生生物を保護しています。'
- id: word-invitation
  headword: 'invitation'
  meaning: '招待、招待状'
  example: 'Thanks for the invitation to your party.'
  exampleTranslation: 'パーティーへのご招待をありがとう。'
- id: word-agriculture
  headword: 'agriculture'
  meaning: '農業'
  example: 'He studies agriculture to become a farmer.'
  exampleTranslation: '彼は農家になるために農業を学んでいます。'
- id: word-nap
  headword: 'nap'
  meaning: '昼寝、うたた寝'
  example: 'I took a short nap after lunch.'
  exampleTranslation: '昼食のあとに短い昼寝をしました。'
- id: word-exit
  headword: 'exit'
  meaning: '出口'
  example: 'Meet me at the north exit of the station.'
  exampleTranslation: '駅の北側の出口で待ち合わせましょう。'
- id: word-discovery
  headword: 'discovery'
  meaning: '発見'
  example: 'The scientist made an important discovery by accident.'
  exampleTranslation: 'その科学者は偶然、重要な発見をしました。'
- id: word-baggage
  headword: 'baggage'
  meaning: '（旅行の）荷物、手荷物'
  example: 'Can I leave my baggage at the hotel?'
  exampleTranslation: 'ホテルに荷物を預けられますか。'
- id: word-charity
  headword: 'charity'
  meaning: '慈善、慈善団体'
  example: 'They gave all the money to a charity.'
  exampleTranslation: '彼らはそのお金をすべて慈善団体に寄付しました。'
- id: word-forecast
  headword: 'forecast'
  meaning: '予報、予測'
  example: 'The weather forecast says it will snow.'
  exampleTranslation: '天気予報によると雪が降るそうです。'
- id: word-lecture
  headword: 'lecture'
  meaning: '講義、講演'
  example: 'I took notes during the lecture.'
  exampleTranslation: '私は講義の間メモを取りました。'
- id: word-announcement
  headword: 'announcement'
  meaning: '発表、お知らせ、アナウンス'
  example: 'Did you hear the announcement about the delay?'
  exampleTranslation: '遅れについてのアナウンスを聞きましたか。'
- id: word-kindness
  headword: 'kindness'
  meaning: '親切、やさしさ'
  example: 'I will never forget your kindness.'
  exampleTranslation: 'あなたのご親切は決して忘れません。'
- id: word-ceremony
  headword: 'ceremony'
  meaning: '式、儀式'
  example: 'The opening ceremony starts at ten.'
  exampleTranslation: '開会式は10時に始まります。'
- id: word-postcard
  headword: 'postcard'
  meaning: 'はがき、絵はがき'
  example: 'Send me a postcard from Italy.'
  exampleTranslation: 'イタリアから絵はがきを送ってね。'
- id: word-passport
  headword: 'passport'
  meaning: 'パスポート、旅券'
  example: 'You need a passport to travel abroad.'
  exampleTranslation: '海外を旅行するにはパスポートが必要です。'
- id: word-airline
  headword: 'airline'
  meaning: '航空会社'
  example: 'Which airline has the cheapest flights?'
  exampleTranslation: 'どの航空会社の便がいちばん安いですか。'
- id: word-workplace
  headword: 'workplace'
  meaning: '職場'
  example: 'My workplace is close to the station.'
  exampleTranslation: '私の職場は駅の近くにあります。'
- id: word-tourism
  headword: 'tourism'
  meaning: '観光業、観光'
  example: 'Tourism creates many jobs on the island.'
  exampleTranslation: '観光業はその島で多くの仕事を生み出しています。'
- id: word-ocean
  headword: 'ocean'
  meaning: '海、大洋'
  example: 'These birds fly across the ocean every year.'
  exampleTranslation: 'これらの鳥は毎年海を越えて飛んでいきます。'
- id: word-transportation
  headword: 'transportation'
  meaning: '交通機関、輸送'
  example: 'Please use public transportation to get here.'
  exampleTranslation: 'こちらへは公共交通機関でお越しください。'
- id: word-universe
  headword: 'universe'
  meaning: '宇宙'
  example: 'Nobody knows how big the universe is.'
  exampleTranslation: '宇宙がどれほど大きいのかはだれにもわかりません。'
- id: word-greeting
  headword: 'greeting'
  meaning: 'あいさつ'
  example: 'A friendly greeting makes people smile.'
  exampleTranslation: '親しみのこもったあいさつは人を笑顔にします。'
- id: word-traffic-jam
  headword: 'traffic jam'
  meaning: '交通渋滞'
  example: 'Our bus was stuck in a traffic jam.'
  exampleTranslation: '私たちのバスは交通渋滞に巻き込まれました。'
- id: word-mayor
  headword: 'mayor'
  meaning: '市長、町長'
  example: 'The mayor promised to build a new library.'
  exampleTranslation: '市長は新しい図書館を建てると約束しました。'
- id: word-tournament
  headword: 'tournament'
  meaning: 'トーナメント、大会'
  example: 'Sixteen teams will play in the tournament.'
  exampleTranslation: 'その大会には16チームが出場します。'
