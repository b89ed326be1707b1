- id: word-floor
  headword: 'floor'
  meaning: '床、階'
  example: "Don't leave your clothes on the floor."
  exampleTranslation: '服を床に置きっぱなしにしないで。'
- id: word-hotel
  headword: 'hotel'
  meaning: 'ホテル'
  example: 'We stayed at a hotel near the lake.'
  exampleTranslation: '私たちは湖の近くのホテルに泊まりました。'
- id: word-club
  headword: 'club'
  meaning: 'クラブ、部'
  example: "Why don't you join our cooking club?"
  exampleTranslation: '私たちの料理部に入りませんか。'
- id: word-movie
  headword: 'movie'
  meaning: '映画'
  example: 'How about seeing a movie tonight?'
  exampleTranslation: '今夜、映画を見るのはどうですか。'
- id: word-doctor
  headword: 'doctor'
  meaning: '医者、医師'
  example: 'You should see a doctor about that cough.'
  exampleTranslation: 'そのせきは医者に診てもらったほうがいいですよ。'
- id: word-monkey
  headword: 'monkey'
  meaning: 'サル'
  example: 'A monkey jumped from tree to tree.'
  exampleTranslation: '1匹のサルが木から木へ飛び移りました。'
- id: word-butter
  headword: 'butter'
  meaning: 'バター'
  example: 'Spread some butter on the toast.'
  exampleTranslation: 'トーストにバターを塗ってください。'
- id: word-card
  headword: 'card'
  meaning: 'カード、はがき'
  example: 'Everyone signed a birthday card for Meg.'
  exampleTranslation: 'みんながメグへの誕生日カードに名前を書きました。'
- id: word-hospital
  headword: 'hospital'
  meaning: '病院'
  example: 'We visited our grandmother in the hospital.'
  exampleTranslation: '私たちは病院に祖母を見舞いに行きました。'
- id: word-interview
  headword: 'interview'
  meaning: '面接、インタビュー'
  example: 'What should I wear to the job interview?'
  exampleTranslation: '就職の面接には何を着ていけばいいですか。'
- id: word-temple
  headword: 'temple'
  meaning: '寺、神殿'
  example: 'Kyoto has many beautiful old temples.'
  exampleTranslation: '京都には美しい古い寺がたくさんあります。'
- id: word-television
  headword: 'television'
  meaning: 'テレビ'
  example: 'I saw that actor on television yesterday.'
  exampleTranslation: '昨日その俳優をテレビで見ました。'
- id: word-husband
  headword: 'husband'
  meaning: '夫'
  example: 'Her husband cooks dinner every night.'
  exampleTranslation: '彼女の夫は毎晩夕食を作ります。'
- id: word-bus
  headword: 'bus'
  meaning: 'バス'
  example: 'Does this bus go to the airport?'
  exampleTranslation: 'このバスは空港へ行きますか。'
- id: word-village
  headword: 'village'
  meaning: '村'
  example: 'Only two hundred people live in this village.'
  exampleTranslation: 'この村には200人しか住んでいません。'
- id: word-brother
  headword: 'brother'
  meaning: '兄、弟'
  example: 'I share a room with my younger brother.'
  exampleTranslation: '私は弟と同じ部屋を使っています。'
- id: word-trip
  headword: 'trip'
  meaning: '旅行'
  example: 'How was your trip to Okinawa?'
  exampleTranslation: '沖縄への旅行はどうでしたか。'
- id: word-fish
  headword: 'fish'
  meaning: '魚'
  example: 'He caught a big fish in the river.'
  exampleTranslation: '彼は川で大きな魚を釣りました。'
- id: word-file
  headword: 'file'
  meaning: 'ファイル'
  example: "Don't forget to save the file."
  exampleTranslation: 'ファイルを保存するのを忘れないでください。'
- id: word-soup
  headword: 'soup'
  meaning: 'スープ'
  example: 'This hot soup will warm you up.'
  exampleTranslation: 'この熱いスープを飲めば温まりますよ。'
- id: word-cookie
  headword: 'cookie'
  meaning: 'クッキー'
  example: 'Help yourself to some cookies, everyone.'
  exampleTranslation: 'みなさん、クッキーを自由に取って食べてください。'
- id: word-star
  headword: 'star'
  meaning: '星、スター'
  example: 'We saw thousands of stars that night.'
  exampleTranslation: 'その夜、私たちは何千もの星を見ました。'
- id: word-match
  headword: 'match'
  meaning: '試合、マッチ'
  example: 'The tennis match lasted three hours.'
  exampleTranslation: 'そのテニスの試合は3時間続きました。'
- id: word-seat
  headword: 'seat'
  meaning: '座席、席'
  example: 'Excuse me, is this seat taken?'
  exampleTranslation: 'すみません、この席はふさがっていますか。'
- id: word-goal
  headword: 'goal'
  meaning: '目標、ゴール'
  example: 'My goal is to pass the exam.'
  exampleTranslation: '私の目標は試験に合格することです。'
- id: word-box
  headword: 'box'
  meaning: '箱'
  example: 'This box is too heavy to carry.'
  exampleTranslation: 'この箱は重すぎて運べません。'
- id: word-message
  headword: 'message'
  meaning: '伝言、メッセージ'
  example: 'Would you like to leave a message?'
  exampleTranslation: '伝言を残されますか。'
- id: word-cold
  headword: 'cold'
  meaning: 'かぜ、寒さ'
  example: 'I caught a cold and missed school.'
  exampleTranslation: '私はかぜをひいて学校を休みました。'
- id: word-baby
  headword: 'baby'
  meaning: '赤ちゃん'
  example: "Be quiet, or you'll wake the baby."
  exampleTranslation: '静かにしないと赤ちゃんを起こしてしまいますよ。'
- id: word-corn
  headword: 'corn'
  meaning: 'トウモロコシ'
  example: 'We ate grilled corn at the festival.'
  exampleTranslation: '私たちは祭りで焼きトウモロコシを食べました。'
- id: word-bat
  headword: 'bat'
  meaning: 'バット、コウモリ'
  example: 'Hold the bat with both hands.'
  exampleTranslation: 'バットを両手で持ちなさい。'
- id: word-feeling
  headword: 'feeling'
  meaning: '気持ち、感情'
  example: "Sorry, I didn't mean to hurt your feelings."
  exampleTranslation: 'ごめんなさい、あなたの気持ちを傷つけるつもりはなかったのです。'
- id: word-speech
  headword: 'speech'
  meaning: 'スピーチ、演説'
  example: 'Kenta gave a speech in English.'
  exampleTranslation: 'ケンタは英語でスピーチをしました。'
- id: word-dog
  headword: 'dog'
  meaning: '犬'
  example: 'Our dog barks when someone comes.'
  exampleTranslation: 'うちの犬はだれかが来るとほえます。'
- id: word-dress
  headword: 'dress'
  meaning: 'ドレス、ワンピース'
  example: 'She wore a blue dress to the party.'
  exampleTranslation: '彼女はパーティーに青いドレスを着ていきました。'
- id: word-fun
  headword: 'fun'
  meaning: '楽しみ、おもしろさ'
  example: 'I play the piano just for fun.'
  exampleTranslation: '私はただ楽しみのためにピアノを弾いています。'
- id: word-science
  headword: 'science'
  meaning: '科学、理科'
  example: 'Science helps us understand the world.'
  exampleTranslation: '科学は私たちが世界を理解するのに役立ちます。'
- id: word-hair
  headword: 'hair'
  meaning: '髪、毛'
  example: 'Lucy has long, straight black hair.'
  exampleTranslation: 'ルーシーは長くてまっすぐな黒い髪をしています。'
- id: word-restaurant
  headword: 'restaurant'
  meaning: 'レストラン、飲食店'
  example: "Let's try the new Italian restaurant."
  exampleTranslation: '新しいイタリア料理のレストランに行ってみましょう。'
- id: word-sunday
  headword: 'Sunday'
  meaning: '日曜日'
  example: 'Most banks are closed on Sunday.'
  exampleTranslation: 'ほとんどの銀行は日曜日が休みです。'
- id: word-apron
  headword: 'apron'
  meaning: 'エプロン'
  example: 'Bring an apron to the cooking class.'
  exampleTranslation: '料理教室にはエプロンを持ってきてください。'
- id: word-grandparent
  headword: 'grandparent'
  meaning: '祖父、祖母、（複数形で）祖父母'
  example: 'I visit my grandparents every New Year.'
  exampleTranslation: '私は毎年正月に祖父母を訪ねます。'
- id: word-daughter
  headword: 'daughter'
  meaning: '娘'
  example: 'Mr. Brown has two daughters in college.'
  exampleTranslation: 'ブラウンさんには大学生の娘が2人います。'
- id: word-newspaper
  headword: 'newspaper'
  meaning: '新聞'
  example: 'Grandma reads the newspaper after breakfast.'
  exampleTranslation: 'おばあちゃんは朝食のあとに新聞を読みます。'
- id: word-hamburger
  headword: 'hamburger'
  meaning: 'ハンバーガー'
  example: 'Two hamburgers and a coffee, please.'
  exampleTranslation: 'ハンバーガーを2つとコーヒーを1つください。'
- id: word-clock
  headword: 'clock'
  meaning: '時計、掛け時計'
  example: 'The clock on the wall has stopped.'
  exampleTranslation: '壁の時計が止まっています。'
- id: word-weekend
  headword: 'weekend'
  meaning: '週末'
  example: 'What did you do over the weekend?'
  exampleTranslation: '週末は何をしましたか。'
- id: word-memory
  headword: 'memory'
  meaning: '思い出、記憶'
  example: 'These photos bring back happy memories.'
  exampleTranslation: 'これらの写真を見ると楽しい思い出がよみがえります。'
- id: word-song
  headword: 'song'
  meaning: '歌'
  example: 'We sang an English song together.'
  exampleTranslation: '私たちは一緒に英語の歌を歌いました。'
- id: word-afternoon
  headword: 'afternoon'
  meaning: '午後'
  example: 'It will be sunny in the afternoon.'
  exampleTranslation: '午後は晴れるでしょう。'
- id: word-clothes
  headword: 'clothes'
  meaning: '服、衣服'
  example: 'Bring warm clothes for the night.'
  exampleTranslation: '夜に備えて暖かい服を持ってきてください。'
- id: word-dance
  headword: 'dance'
  meaning: '踊り、ダンス'
  example: 'The children performed a traditional dance.'
  exampleTranslation: '子どもたちは伝統的な踊りを披露しました。'
- id: word-sister
  headword: 'sister'
  meaning: '姉、妹'
  example: 'My sister is three years older than me.'
  exampleTranslation: '姉は私より3歳年上です。'
- id: word-dream
  headword: 'dream'
  meaning: '夢'
  example: 'Her dream is to open a flower shop.'
  exampleTranslation: '彼女の夢は花屋を開くことです。'
- id: word-grape
  headword: 'grape'
  meaning: 'ブドウ'
  example: 'These grapes are sweet and have no seeds.'
  exampleTranslation: 'このブドウは甘くて種がありません。'
- id: word-dollar
  headword: 'dollar'
  meaning: 'ドル'
  example: 'This T-shirt cost only ten dollars.'
  exampleTranslation: 'このTシャツはたった10ドルでした。'
- id: word-garden
  headword: 'garden'
  meaning: '庭、庭園'
  example: 'We grow tomatoes in our garden.'
  exampleTranslation: '私たちは庭でトマトを育てています。'
- id: word-conversation
  headword: 'conversation'
  meaning: '会話'
  example: 'I enjoyed our conversation about movies.'
  exampleTranslation: '映画についての会話は楽しかったです。'
- id: word-magazine
  headword: 'magazine'
  meaning: '雑誌'
  example: 'This magazine comes out once a month.'
  exampleTranslation: 'この雑誌は月に1回発行されます。'
- id: word-sea
  headword: 'sea'
  meaning: '海'
  example: 'You can see the sea from here.'
  exampleTranslation: 'ここから海が見えます。'
- id: word-smile
  headword: 'smile'
  meaning: 'ほほえみ、笑顔'
  example: 'She welcomed us with a big smile.'
  exampleTranslation: '彼女は満面の笑顔で私たちを迎えてくれました。'
- id: word-favorite
  headword: 'favorite'
  meaning: 'お気に入り'
  example: 'Of all his songs, this is my favorite.'
  exampleTranslation: '彼のすべての歌の中で、これが私のお気に入りです。'
- id: word-cafe
  headword: 'cafe'
  meaning: 'カフェ、喫茶店'
  example: 'We talked for hours at a cafe.'
  exampleTranslation: '私たちはカフェで何時間も話しました。'
- id: word-wednesday
  headword: 'Wednesday'
  meaning: '水曜日'
  example: 'Movie tickets are cheaper on Wednesdays.'
  exampleTranslation: '水曜日は映画のチケットが安くなります。'
- id: word-thursday
  headword: 'Thursday'
  meaning: '木曜日'
  example: 'The meeting was moved to Thursday.'
  exampleTranslation: '会議は木曜日に変更されました。'
- id: word-wind
  headword: 'wind'
  meaning: '風'
  example: 'A strong wind blew my hat off.'
  exampleTranslation: '強い風で帽子が飛ばされました。'
- id: word-block
  headword: 'block'
  meaning: '（街の）区画、ブロック、かたまり'
  example: 'Go straight for two blocks and turn left.'
  exampleTranslation: '2区画まっすぐ進んで左に曲がってください。'
- id: word-writer
  headword: 'writer'
  meaning: '作家、筆者'
  example: 'That writer is known for her short stories.'
  exampleTranslation: 'その作家は短編小説で知られています。'
- id: word-vase
  headword: 'vase'
  meaning: '花びん'
  example: 'She put the roses in a vase.'
  exampleTranslation: '彼女はバラを花びんに生けました。'
- id: word-telephone
  headword: 'telephone'
  meaning: '電話、電話機'
  example: 'Is there a public telephone near here?'
  exampleTranslation: 'この近くに公衆電話はありますか。'
- id: word-copy
  headword: 'copy'
  meaning: 'コピー、写し、（本などの）1部'
  example: 'Please make ten copies of this page.'
  exampleTranslation: 'このページのコピーを10部取ってください。'
- id: word-glass
  headword: 'glass'
  meaning: 'コップ、ガラス'
  example: 'He drinks a glass of milk every day.'
  exampleTranslation: '彼は毎日コップ1杯の牛乳を飲みます。'
- id: word-radio
  headword: 'radio'
  meaning: 'ラジオ'
  example: 'I heard this song on the radio.'
  exampleTranslation: 'この歌をラジオで聞きました。'
- id: word-chair
  headword: 'chair'
  meaning: 'いす'
  example: 'We need one more chair for our guest.'
  exampleTranslation: 'お客さんのためにいすがもう1脚必要です。'
- id: word-video
  headword: 'video'
  meaning: '動画、ビデオ'
  example: 'This video shows how to make sushi.'
  exampleTranslation: 'この動画はすしの作り方を紹介しています。'
- id: word-weather
  headword: 'weather'
  meaning: '天気、天候'
  example: "How's the weather in London today?"
  exampleTranslation: '今日のロンドンの天気はどうですか。'
- id: word-farm
  headword: 'farm'
  meaning: '農場'
  example: 'My uncle keeps cows on his farm.'
  exampleTranslation: 'おじは農場で牛を飼っています。'
- id: word-collection
  headword: 'collection'
  meaning: '収集、コレクション'
  example: 'Leo showed me his collection of old coins.'
  exampleTranslation: 'レオは古い硬貨のコレクションを見せてくれました。'
- id: word-band
  headword: 'band'
  meaning: 'バンド、楽団'
  example: 'She sings in a rock band.'
  exampleTranslation: '彼女はロックバンドで歌っています。'
- id: word-pair
  headword: 'pair'
  meaning: '1組、1足、ペア'
  example: 'I bought a pair of running shoes.'
  exampleTranslation: '私はランニングシューズを1足買いました。'
- id: word-ship
  headword: 'ship'
  meaning: '船'
  example: 'A large ship is leaving the port.'
  exampleTranslation: '大きな船が港を出ていきます。'
- id: word-leg
  headword: 'leg'
  meaning: '脚'
  example: 'My legs hurt after the long walk.'
  exampleTranslation: '長く歩いたあとで脚が痛みました。'
- id: word-may
  headword: 'May'
  meaning: '5月'
  example: 'Our school trip is in May.'
  exampleTranslation: '私たちの修学旅行は5月にあります。'
- id: word-sentence
  headword: 'sentence'
  meaning: '文'
  example: 'Read the first sentence aloud, please.'
  exampleTranslation: '最初の文を声に出して読んでください。'
- id: word-april
  headword: 'April'
  meaning: '4月'
  example: 'I start my new job in April.'
  exampleTranslation: '私は4月に新しい仕事を始めます。'
- id: word-ice-cream
  headword: 'ice cream'
  meaning: 'アイスクリーム'
  example: 'Eat your ice cream before it melts.'
  exampleTranslation: '溶ける前にアイスクリームを食べなさい。'
- id: word-dinner
  headword: 'dinner'
  meaning: '夕食、ディナー'
  example: "What's for dinner tonight, Dad?"
  exampleTranslation: 'お父さん、今夜の夕食は何？'
- id: word-peace
  headword: 'peace'
  meaning: '平和'
  example: 'People gathered to pray for peace.'
  exampleTranslation: '人々は平和を祈るために集まりました。'
- id: word-building
  headword: 'building'
  meaning: '建物、ビル'
  example: 'What is that tall building over there?'
  exampleTranslation: '向こうのあの高い建物は何ですか。'
- id: word-partner
  headword: 'partner'
  meaning: '相手、パートナー'
  example: 'Practice the conversation with your partner.'
  exampleTranslation: 'ペアの相手と会話を練習しなさい。'
- id: word-spot
  headword: 'spot'
  meaning: '場所、斑点'
  example: 'I know a good spot for fishing.'
  exampleTranslation: '釣りによい場所を知っています。'
- id: word-cloth
  headword: 'cloth'
  meaning: '布、ふきん'
  example: 'Wipe the screen with a soft cloth.'
  exampleTranslation: 'やわらかい布で画面をふいてください。'
- id: word-horse
  headword: 'horse'
  meaning: '馬'
  example: 'Have you ever ridden a horse?'
  exampleTranslation: '馬に乗ったことはありますか。'
- id: word-reader
  headword: 'reader'
  meaning: '読者'
  example: 'The magazine gets many letters from its readers.'
  exampleTranslation: 'その雑誌には読者から多くの手紙が届きます。'
- id: word-snake
  headword: 'snake'
  meaning: 'ヘビ'
  example: 'A long snake was hiding in the grass.'
  exampleTranslation: '長いヘビが草の中に隠れていました。'
- id: word-taxi
  headword: 'taxi'
  meaning: 'タクシー'
  example: 'Could you call a taxi for me?'
  exampleTranslation: 'タクシーを呼んでいただけますか。'
- id: word-south
  headword: 'south'
  meaning: '南、南部'
  example: 'They live in the south of France.'
  exampleTranslation: '彼らはフランスの南部に住んでいます。'
- id: word-library
  headword: 'library'
  meaning: '図書館、図書室'
  example: 'I must return these books to the library.'
  exampleTranslation: 'これらの本を図書館に返さなければなりません。'
- id: word-camp
  headword: 'camp'
  meaning: 'キャンプ、合宿'
  example: 'We learned to cook outdoors at summer camp.'
  exampleTranslation: '私たちは夏のキャンプで野外料理を覚えました。'
- id: word-butterfly
  headword: 'butterfly'
  meaning: 'チョウ'
  example: 'A blue butterfly landed on the flower.'
  exampleTranslation: '青いチョウが花にとまりました。'
