- id: word-soccer
  headword: 'soccer'
  meaning: 'サッカー'
  example: 'Soccer is played all over the world.'
  exampleTranslation: 'サッカーは世界中で行われています。'
- id: word-grade
  headword: 'grade'
  meaning: '学年、成績'
  example: 'Nao got a good grade in English.'
  exampleTranslation: 'ナオは英語でよい成績を取りました。'
- id: word-farmer
  headword: 'farmer'
  meaning: '農家の人、農場主'
  example: 'Local farmers sell their vegetables here.'
  exampleTranslation: '地元の農家の人たちがここで野菜を売っています。'
- id: word-video-game
  headword: 'video game'
  meaning: 'テレビゲーム'
  example: 'He plays video games for an hour every day.'
  exampleTranslation: '彼は毎日1時間テレビゲームをします。'
- id: word-desk
  headword: 'desk'
  meaning: '机'
  example: 'Your desk is covered with books.'
  exampleTranslation: 'あなたの机は本でいっぱいですね。'
- id: word-tea
  headword: 'tea'
  meaning: '茶、紅茶'
  example: 'Which would you like, tea or coffee?'
  exampleTranslation: '紅茶とコーヒーのどちらがよろしいですか。'
- id: word-shoulder
  headword: 'shoulder'
  meaning: '肩'
  example: 'Someone tapped me on the shoulder.'
  exampleTranslation: 'だれかが私の肩を軽くたたきました。'
- id: word-bottle
  headword: 'bottle'
  meaning: 'びん、ボトル'
  example: "I can't open this bottle of juice."
  exampleTranslation: 'このジュースのびんが開けられません。'
- id: word-october
  headword: 'October'
  meaning: '10月'
  example: 'Halloween is at the end of October.'
  exampleTranslation: 'ハロウィーンは10月の終わりにあります。'
- id: word-salad
  headword: 'salad'
  meaning: 'サラダ'
  example: 'I made a salad with fresh vegetables.'
  exampleTranslation: '私は新鮮な野菜でサラダを作りました。'
- id: word-fruit
  headword: 'fruit'
  meaning: '果物'
  example: 'Peaches are my favorite summer fruit.'
  exampleTranslation: '桃は私のいちばん好きな夏の果物です。'
- id: word-kite
  headword: 'kite'
  meaning: '（空にあげる）たこ'
  example: 'Children were flying kites by the river.'
  exampleTranslation: '子どもたちが川のそばでたこをあげていました。'
- id: word-swimming
  headword: 'swimming'
  meaning: '水泳'
  example: "Swimming is the only sport I'm good at."
  exampleTranslation: '水泳は私が得意なただ1つのスポーツです。'
- id: word-mail
  headword: 'mail'
  meaning: '郵便、郵便物'
  example: "We'll send your tickets by mail."
  exampleTranslation: 'チケットは郵便でお送りします。'
- id: word-tuesday
  headword: 'Tuesday'
  meaning: '火曜日'
  example: 'Please hand in your report by Tuesday.'
  exampleTranslation: '火曜日までにレポートを提出してください。'
- id: word-queen
  headword: 'queen'
  meaning: '女王、王妃'
  example: 'The queen waved to the crowd.'
  exampleTranslation: '女王は群衆に手を振りました。'
- id: word-ear
  headword: 'ear'
  meaning: '耳'
  example: 'She whispered something in my ear.'
  exampleTranslation: '彼女は私の耳元で何かささやきました。'
- id: word-yard
  headword: 'yard'
  meaning: '庭'
  example: 'The dog is running around the yard.'
  exampleTranslation: '犬が庭を走り回っています。'
- id: word-living-room
  headword: 'living room'
  meaning: '居間、リビング'
  example: 'We watch TV together in the living room.'
  exampleTranslation: '私たちは居間で一緒にテレビを見ます。'
- id: word-comic
  headword: 'comic'
  meaning: '漫画、漫画本'
  example: 'He spent all afternoon reading comics.'
  exampleTranslation: '彼は午後ずっと漫画を読んで過ごしました。'
- id: word-hill
  headword: 'hill'
  meaning: '丘、坂'
  example: 'Our school stands on a hill.'
  exampleTranslation: '私たちの学校は丘の上に立っています。'
- id: word-cat
  headword: 'cat'
  meaning: '猫'
  example: 'Did you feed the cat this morning?'
  exampleTranslation: '今朝、猫にえさをやりましたか。'
- id: word-bean
  headword: 'bean'
  meaning: '豆'
  example: 'Leave the beans in water overnight.'
  exampleTranslation: '豆をひと晩水につけておいてください。'
- id: word-fishing
  headword: 'fishing'
  meaning: '釣り、漁業'
  example: 'Fishing is not allowed in this pond.'
  exampleTranslation: 'この池では釣りは禁止されています。'
- id: word-friday
  headword: 'Friday'
  meaning: '金曜日'
  example: 'We often eat out on Fridays.'
  exampleTranslation: '私たちは金曜日によく外食します。'
- id: word-apple
  headword: 'apple'
  meaning: 'リンゴ'
  example: 'Aomori is famous for its apples.'
  exampleTranslation: '青森はリンゴで有名です。'
- id: word-internet
  headword: 'Internet'
  meaning: 'インターネット'
  example: 'I found this recipe on the Internet.'
  exampleTranslation: 'このレシピはインターネットで見つけました。'
- id: word-badminton
  headword: 'badminton'
  meaning: 'バドミントン'
  example: "It's too windy to play badminton outside."
  exampleTranslation: '風が強すぎて外ではバドミントンができません。'
- id: word-robot
  headword: 'robot'
  meaning: 'ロボット'
  example: 'A robot brought our food to the table.'
  exampleTranslation: 'ロボットが料理をテーブルまで運んできました。'
- id: word-onion
  headword: 'onion'
  meaning: 'タマネギ'
  example: 'Cutting onions always makes me cry.'
  exampleTranslation: 'タマネギを切るといつも涙が出ます。'
- id: word-circle
  headword: 'circle'
  meaning: '円、輪'
  example: 'The children sat in a circle.'
  exampleTranslation: '子どもたちは輪になって座りました。'
- id: word-post-office
  headword: 'post office'
  meaning: '郵便局'
  example: 'I mailed the package at the post office.'
  exampleTranslation: '私は郵便局で小包を送りました。'
- id: word-sky
  headword: 'sky'
  meaning: '空'
  example: "There isn't a cloud in the sky."
  exampleTranslation: '空には雲ひとつありません。'
- id: word-violin
  headword: 'violin'
  meaning: 'バイオリン'
  example: 'She started learning the violin at four.'
  exampleTranslation: '彼女は4歳でバイオリンを習い始めました。'
- id: word-sunshine
  headword: 'sunshine'
  meaning: '日光、日ざし'
  example: 'We sat outside and enjoyed the warm sunshine.'
  exampleTranslation: '私たちは外に座って暖かい日ざしを楽しみました。'
- id: word-volleyball
  headword: 'volleyball'
  meaning: 'バレーボール'
  example: "Let's play volleyball on the beach."
  exampleTranslation: '浜辺でバレーボールをしましょう。'
- id: word-hat
  headword: 'hat'
  meaning: '（縁のある）帽子'
  example: 'Wear a hat on sunny days.'
  exampleTranslation: '晴れた日には帽子をかぶりなさい。'
- id: word-high-school
  headword: 'high school'
  meaning: '高校、高等学校'
  example: 'We have been friends since high school.'
  exampleTranslation: '私たちは高校のときからの友達です。'
- id: word-medicine
  headword: 'medicine'
  meaning: '薬、医学'
  example: 'This medicine may make you sleepy.'
  exampleTranslation: 'この薬を飲むと眠くなることがあります。'
- id: word-poster
  headword: 'poster'
  meaning: 'ポスター'
  example: 'They put up posters for the concert.'
  exampleTranslation: '彼らはコンサートのポスターをはりました。'
- id: word-airplane
  headword: 'airplane'
  meaning: '飛行機'
  example: "I've never flown in an airplane."
  exampleTranslation: '私は飛行機に乗ったことがありません。'
- id: word-milk
  headword: 'milk'
  meaning: '牛乳'
  example: 'Cheese and butter are made from milk.'
  exampleTranslation: 'チーズとバターは牛乳から作られます。'
- id: word-smell
  headword: 'smell'
  meaning: 'におい'
  example: 'I love the smell of fresh bread.'
  exampleTranslation: '私は焼きたてのパンのにおいが大好きです。'
- id: word-west
  headword: 'west'
  meaning: '西、西部'
  example: 'The sun was setting in the west.'
  exampleTranslation: '太陽が西に沈もうとしていました。'
- id: word-breakfast
  headword: 'breakfast'
  meaning: '朝食'
  example: 'Breakfast is served from seven to nine.'
  exampleTranslation: '朝食は7時から9時まで提供されます。'
- id: word-quiz
  headword: 'quiz'
  meaning: '小テスト、クイズ'
  example: 'We have a vocabulary quiz every Friday.'
  exampleTranslation: '毎週金曜日に単語の小テストがあります。'
- id: word-habit
  headword: 'habit'
  meaning: '習慣、癖'
  example: 'Getting up early is a good habit.'
  exampleTranslation: '早起きはよい習慣です。'
- id: word-bone
  headword: 'bone'
  meaning: '骨'
  example: 'This fish has many small bones.'
  exampleTranslation: 'この魚には小さな骨がたくさんあります。'
- id: word-fever
  headword: 'fever'
  meaning: '（病気の）熱'
  example: 'Sam stayed in bed with a high fever.'
  exampleTranslation: 'サムは高い熱を出して寝ていました。'
- id: word-september
  headword: 'September'
  meaning: '9月'
  example: 'Typhoons often hit Japan in September.'
  exampleTranslation: '9月には台風がよく日本を襲います。'
- id: word-coat
  headword: 'coat'
  meaning: 'コート'
  example: "Put on your coat because it's cold outside."
  exampleTranslation: '外は寒いのでコートを着なさい。'
- id: word-pocket
  headword: 'pocket'
  meaning: 'ポケット'
  example: 'He took a coin out of his pocket.'
  exampleTranslation: '彼はポケットから硬貨を1枚取り出しました。'
- id: word-meat
  headword: 'meat'
  meaning: '肉'
  example: "Anna doesn't eat meat or fish."
  exampleTranslation: 'アンナは肉も魚も食べません。'
- id: word-pencil
  headword: 'pencil'
  meaning: '鉛筆'
  example: 'Mark your answers with a pencil.'
  exampleTranslation: '解答は鉛筆でマークしなさい。'
- id: word-king
  headword: 'king'
  meaning: '王'
  example: 'The king ruled the country for forty years.'
  exampleTranslation: 'その王は40年間国を治めました。'
- id: word-dish
  headword: 'dish'
  meaning: '皿、料理'
  example: "It's your turn to wash the dishes."
  exampleTranslation: 'あなたが皿を洗う番ですよ。'
- id: word-credit-card
  headword: 'credit card'
  meaning: 'クレジットカード'
  example: 'Can I pay by credit card?'
  exampleTranslation: 'クレジットカードで支払えますか。'
- id: word-reporter
  headword: 'reporter'
  meaning: '記者、レポーター'
  example: 'Reporters asked the player many questions.'
  exampleTranslation: '記者たちはその選手に多くの質問をしました。'
- id: word-shirt
  headword: 'shirt'
  meaning: 'シャツ'
  example: 'I spilled coffee on my white shirt.'
  exampleTranslation: '白いシャツにコーヒーをこぼしてしまいました。'
- id: word-june
  headword: 'June'
  meaning: '6月'
  example: 'It rains a lot in June.'
  exampleTranslation: '6月は雨がたくさん降ります。'
- id: word-tennis
  headword: 'tennis'
  meaning: 'テニス'
  example: 'How long have you played tennis?'
  exampleTranslation: 'テニスをどのくらい続けていますか。'
- id: word-mouse
  headword: 'mouse'
  meaning: 'ネズミ、（パソコンの）マウス'
  example: 'Our cat caught a mouse yesterday.'
  exampleTranslation: '昨日、うちの猫がネズミを捕まえました。'
- id: word-luck
  headword: 'luck'
  meaning: '運、幸運'
  example: 'Good luck on your exam tomorrow!'
  exampleTranslation: '明日の試験、幸運を祈っています。'
- id: word-snow
  headword: 'snow'
  meaning: '雪'
  example: 'Heavy snow stopped all the trains.'
  exampleTranslation: '大雪で電車がすべて止まりました。'
- id: word-neck
  headword: 'neck'
  meaning: '首'
  example: 'Giraffes have very long necks.'
  exampleTranslation: 'キリンはとても長い首をしています。'
- id: word-supermarket
  headword: 'supermarket'
  meaning: 'スーパーマーケット'
  example: 'Milk is cheaper at that supermarket.'
  exampleTranslation: '牛乳はあのスーパーマーケットのほうが安いです。'
- id: word-bee
  headword: 'bee'
  meaning: 'ハチ、ミツバチ'
  example: 'Bees fly from flower to flower.'
  exampleTranslation: 'ミツバチは花から花へと飛び回ります。'
- id: word-grandfather
  headword: 'grandfather'
  meaning: '祖父'
  example: 'My grandfather is eighty and still works.'
  exampleTranslation: '祖父は80歳で、今も働いています。'
- id: word-bike
  headword: 'bike'
  meaning: '自転車'
  example: 'I ride my bike to work.'
  exampleTranslation: '私は自転車に乗って仕事に行きます。'
- id: word-wheel
  headword: 'wheel'
  meaning: '車輪、（車の）ハンドル'
  example: 'The front wheel of my bike is bent.'
  exampleTranslation: '自転車の前の車輪が曲がっています。'
- id: word-lake
  headword: 'lake'
  meaning: '湖'
  example: 'This lake freezes over in winter.'
  exampleTranslation: 'この湖は冬になると一面に凍ります。'
- id: word-drama
  headword: 'drama'
  meaning: 'ドラマ、演劇'
  example: 'Everyone is talking about the new TV drama.'
  exampleTranslation: 'みんなが新しいテレビドラマの話をしています。'
- id: word-toy
  headword: 'toy'
  meaning: 'おもちゃ'
  example: 'Put away your toys before dinner.'
  exampleTranslation: '夕食の前におもちゃを片づけなさい。'
- id: word-waiter
  headword: 'waiter'
  meaning: 'ウエーター'
  example: 'The waiter brought us the menu.'
  exampleTranslation: 'ウエーターがメニューを持ってきてくれました。'
- id: word-tooth
  headword: 'tooth'
  meaning: '歯'
  example: 'This tooth hurts when I drink something cold.'
  exampleTranslation: '冷たい物を飲むとこの歯が痛みます。'
- id: word-january
  headword: 'January'
  meaning: '1月'
  example: 'January is the first month of the year.'
  exampleTranslation: '1月は1年の最初の月です。'
- id: word-math
  headword: 'math'
  meaning: '数学'
  example: 'Can you help me with math?'
  exampleTranslation: '数学を手伝ってくれますか。'
- id: word-sofa
  headword: 'sofa'
  meaning: 'ソファー'
  example: 'Bob fell asleep on the sofa.'
  exampleTranslation: 'ボブはソファーで眠ってしまいました。'
- id: word-east
  headword: 'east'
  meaning: '東、東部'
  example: 'Chiba lies to the east of Tokyo.'
  exampleTranslation: '千葉は東京の東にあります。'
- id: word-airport
  headword: 'airport'
  meaning: '空港'
  example: "I'll pick you up at the airport."
  exampleTranslation: '空港まで車で迎えに行きます。'
- id: word-hometown
  headword: 'hometown'
  meaning: '故郷、ふるさと'
  example: 'My hometown is famous for its hot springs.'
  exampleTranslation: '私の故郷は温泉で有名です。'
- id: word-notebook
  headword: 'notebook'
  meaning: 'ノート'
  example: 'Write the new words in your notebook.'
  exampleTranslation: '新しい単語をノートに書きなさい。'
- id: word-cloud
  headword: 'cloud'
  meaning: '雲'
  example: 'Dark clouds are coming from the west.'
  exampleTranslation: '西から黒い雲が近づいています。'
- id: word-basketball
  headword: 'basketball'
  meaning: 'バスケットボール'
  example: "They're playing basketball in the gym."
  exampleTranslation: '彼らは体育館でバスケットボールをしています。'
- id: word-jeans
  headword: 'jeans'
  meaning: 'ジーンズ'
  example: 'He always wears jeans and a T-shirt.'
  exampleTranslation: '彼はいつもジーンズにTシャツ姿です。'
- id: word-curry
  headword: 'curry'
  meaning: 'カレー'
  example: 'This curry is too spicy for me.'
  exampleTranslation: 'このカレーは私には辛すぎます。'
- id: word-pants
  headword: 'pants'
  meaning: 'ズボン'
  example: 'These pants are too long for me.'
  exampleTranslation: 'このズボンは私には長すぎます。'
- id: word-truck
  headword: 'truck'
  meaning: 'トラック'
  example: 'This truck carries vegetables to the market.'
  exampleTranslation: 'このトラックは野菜を市場へ運びます。'
- id: word-frog
  headword: 'frog'
  meaning: 'カエル'
  example: 'A green frog jumped into the pond.'
  exampleTranslation: '緑色のカエルが池に飛び込みました。'
- id: word-nose
  headword: 'nose'
  meaning: '鼻'
  example: 'Breathe in slowly through your nose.'
  exampleTranslation: '鼻からゆっくり息を吸ってください。'
- id: word-puppy
  headword: 'puppy'
  meaning: '子犬'
  example: 'Our puppy is only two months old.'
  exampleTranslation: 'うちの子犬はまだ生後2か月です。'
- id: word-ruler
  headword: 'ruler'
  meaning: '定規、支配者'
  example: 'Use a ruler to measure the line.'
  exampleTranslation: '定規を使ってその線を測りなさい。'
- id: word-basket
  headword: 'basket'
  meaning: 'かご'
  example: 'She filled the basket with apples.'
  exampleTranslation: '彼女はかごをリンゴでいっぱいにしました。'
- id: word-haircut
  headword: 'haircut'
  meaning: '散髪、髪型'
  example: 'You need a haircut before the interview.'
  exampleTranslation: '面接の前に散髪をしたほうがいいですよ。'
- id: word-meeting
  headword: 'meeting'
  meaning: '会議、会合'
  example: 'Ms. Sato is in a meeting right now.'
  exampleTranslation: '佐藤さんはただいま会議中です。'
- id: word-headache
  headword: 'headache'
  meaning: '頭痛'
  example: 'Loud music gives me a headache.'
  exampleTranslation: '大音量の音楽を聞くと頭痛がします。'
- id: word-curtain
  headword: 'curtain'
  meaning: 'カーテン、幕'
  example: 'Open the curtains and let the light in.'
  exampleTranslation: 'カーテンを開けて光を入れてください。'
- id: word-cake
  headword: 'cake'
  meaning: 'ケーキ'
  example: 'Who baked this delicious chocolate cake?'
  exampleTranslation: 'このおいしいチョコレートケーキはだれが焼いたのですか。'
- id: word-album
  headword: 'album'
  meaning: 'アルバム'
  example: 'We looked through an old photo album.'
  exampleTranslation: '私たちは古い写真のアルバムに目を通しました。'
- id: word-singer
  headword: 'singer'
  meaning: '歌手'
  example: 'That singer has a wonderful voice.'
  exampleTranslation: 'あの歌手はすばらしい声をしています。'
