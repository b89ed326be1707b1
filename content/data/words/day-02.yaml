- id: word-sound
  headword: 'sound'
  meaning: '音'
  example: 'The sound of rain helps me sleep.'
  exampleTranslation: '雨の音を聞くとよく眠れます。'
- id: word-eye
  headword: 'eye'
  meaning: '目'
  example: 'Close your eyes and count to ten.'
  exampleTranslation: '目を閉じて10まで数えてください。'
- id: word-music
  headword: 'music'
  meaning: '音楽'
  example: 'I often listen to music while cooking.'
  exampleTranslation: '私は料理をしながらよく音楽を聞きます。'
- id: word-game
  headword: 'game'
  meaning: '試合、ゲーム'
  example: 'Who won the baseball game yesterday?'
  exampleTranslation: '昨日の野球の試合はどちらが勝ちましたか。'
- id: word-moment
  headword: 'moment'
  meaning: '瞬間、少しの間'
  example: 'Please wait here for a moment.'
  exampleTranslation: 'ここで少しの間お待ちください。'
- id: word-sale
  headword: 'sale'
  meaning: '特売、販売'
  example: 'That shoe store is having a big sale.'
  exampleTranslation: 'あの靴屋は大特売をしています。'
- id: word-body
  headword: 'body'
  meaning: '体'
  example: 'Swimming is good for your whole body.'
  exampleTranslation: '水泳は体全体によいです。'
- id: word-saturday
  headword: 'Saturday'
  meaning: '土曜日'
  example: 'Are you free on Saturday, Kate?'
  exampleTranslation: 'ケイト、土曜日は空いていますか。'
- id: word-team
  headword: 'team'
  meaning: 'チーム'
  example: 'Riku plays on the school soccer team.'
  exampleTranslation: 'リクは学校のサッカーチームでプレーしています。'
- id: word-rule
  headword: 'rule'
  meaning: '規則、ルール'
  example: 'All players must follow the rules.'
  exampleTranslation: '選手は全員ルールを守らなければなりません。'
- id: word-ribbon
  headword: 'ribbon'
  meaning: 'リボン'
  example: 'She tied a pink ribbon around the box.'
  exampleTranslation: '彼女は箱にピンクのリボンを結びました。'
- id: word-paper
  headword: 'paper'
  meaning: '紙、新聞'
  example: 'These flowers are made of paper.'
  exampleTranslation: 'これらの花は紙でできています。'
- id: word-computer
  headword: 'computer'
  meaning: 'コンピューター'
  example: 'Can I use your computer to check my email?'
  exampleTranslation: 'メールを確認するのに、あなたのコンピューターを使ってもいいですか。'
- id: word-activity
  headword: 'activity'
  meaning: '活動'
  example: 'Club activities end at six in summer.'
  exampleTranslation: '夏は部活動が6時に終わります。'
- id: word-morning
  headword: 'morning'
  meaning: '朝、午前'
  example: 'Dad gets up early every morning.'
  exampleTranslation: 'お父さんは毎朝早く起きます。'
- id: word-war
  headword: 'war'
  meaning: '戦争'
  example: 'Many families lost their homes in the war.'
  exampleTranslation: '多くの家族がその戦争で家を失いました。'
- id: word-shop
  headword: 'shop'
  meaning: '店'
  example: 'This shop sells handmade bags and hats.'
  exampleTranslation: 'この店は手作りのかばんと帽子を売っています。'
- id: word-toilet
  headword: 'toilet'
  meaning: 'トイレ、便器'
  example: 'Each room has a shower and a toilet.'
  exampleTranslation: '各部屋にシャワーとトイレがあります。'
- id: word-design
  headword: 'design'
  meaning: 'デザイン、設計'
  example: 'I like the simple design of this chair.'
  exampleTranslation: '私はこのいすのシンプルなデザインが好きです。'
- id: word-event
  headword: 'event'
  meaning: '行事、出来事'
  example: 'Sports day is our biggest school event.'
  exampleTranslation: '体育祭は私たちの学校でいちばん大きな行事です。'
- id: word-february
  headword: 'February'
  meaning: '2月'
  example: 'The snow festival takes place in February.'
  exampleTranslation: '雪まつりは2月に行われます。'
- id: word-candy
  headword: 'candy'
  meaning: 'あめ、砂糖菓子'
  example: 'Eating candy is bad for your teeth.'
  exampleTranslation: 'あめを食べるのは歯によくありません。'
- id: word-father
  headword: 'father'
  meaning: '父、父親'
  example: 'My father taught me how to swim.'
  exampleTranslation: '父は私に泳ぎ方を教えてくれました。'
- id: word-table
  headword: 'table'
  meaning: 'テーブル、表'
  example: "We'd like a table by the window."
  exampleTranslation: '窓際のテーブルをお願いしたいのですが。'
- id: word-juice
  headword: 'juice'
  meaning: 'ジュース、果汁'
  example: "I'll have a small orange juice, please."
  exampleTranslation: 'オレンジジュースのSサイズをお願いします。'
- id: word-bear
  headword: 'bear'
  meaning: 'クマ'
  example: 'Some bears sleep all through the winter.'
  exampleTranslation: '冬の間ずっと眠るクマもいます。'
- id: word-girl
  headword: 'girl'
  meaning: '女の子、少女'
  example: 'The girl in the yellow hat is my sister.'
  exampleTranslation: '黄色い帽子をかぶった女の子は私の妹です。'
- id: word-difference
  headword: 'difference'
  meaning: '違い、差'
  example: "What's the difference between these two phones?"
  exampleTranslation: 'この2台の電話の違いは何ですか。'
- id: word-action
  headword: 'action'
  meaning: '行動、動作'
  example: "His quick action saved the boy's life."
  exampleTranslation: '彼のすばやい行動が少年の命を救いました。'
- id: word-health
  headword: 'health'
  meaning: '健康'
  example: 'Too much salt is bad for your health.'
  exampleTranslation: '塩分のとりすぎは健康によくありません。'
- id: word-phone
  headword: 'phone'
  meaning: '電話'
  example: 'Your phone is ringing in the kitchen.'
  exampleTranslation: '台所であなたの電話が鳴っていますよ。'
- id: word-date
  headword: 'date'
  meaning: '日付、デート'
  example: "Write today's date at the top."
  exampleTranslation: 'いちばん上に今日の日付を書いてください。'
- id: word-practice
  headword: 'practice'
  meaning: '練習、習慣'
  example: 'We have tennis practice after school.'
  exampleTranslation: '放課後にテニスの練習があります。'
- id: word-bicycle
  headword: 'bicycle'
  meaning: '自転車'
  example: 'You can rent a bicycle at the station.'
  exampleTranslation: '駅で自転車を借りられます。'
- id: word-door
  headword: 'door'
  meaning: 'ドア、戸'
  example: 'Someone is knocking on the door.'
  exampleTranslation: 'だれかがドアをノックしています。'
- id: word-teacher
  headword: 'teacher'
  meaning: '先生、教師'
  example: "Ask your teacher if you don't understand."
  exampleTranslation: 'わからなければ先生に聞きなさい。'
- id: word-sign
  headword: 'sign'
  meaning: '標識、看板、しるし'
  example: "The sign says we can't swim here."
  exampleTranslation: '看板には、ここで泳いではいけないと書いてあります。'
- id: word-picture
  headword: 'picture'
  meaning: '写真、絵'
  example: 'Would you take a picture of us?'
  exampleTranslation: '私たちの写真を撮っていただけますか。'
- id: word-boy
  headword: 'boy'
  meaning: '男の子、少年'
  example: 'A little boy was looking for his mother.'
  exampleTranslation: '小さな男の子がお母さんを探していました。'
- id: word-sandwich
  headword: 'sandwich'
  meaning: 'サンドイッチ'
  example: 'Mom made egg sandwiches for the picnic.'
  exampleTranslation: 'お母さんはピクニック用に卵のサンドイッチを作りました。'
- id: word-road
  headword: 'road'
  meaning: '道路、道'
  example: 'This road leads to the beach.'
  exampleTranslation: 'この道は浜辺に通じています。'
- id: word-list
  headword: 'list'
  meaning: 'リスト、一覧表'
  example: 'Make a list of things to buy.'
  exampleTranslation: '買う物のリストを作りなさい。'
- id: word-wish
  headword: 'wish'
  meaning: '願い、望み'
  example: 'At last, her wish came true.'
  exampleTranslation: 'ついに彼女の願いがかないました。'
- id: word-kid
  headword: 'kid'
  meaning: '子ども'
  example: 'Some kids are playing in the park.'
  exampleTranslation: '何人かの子どもが公園で遊んでいます。'
- id: word-field
  headword: 'field'
  meaning: '野原、畑、分野'
  example: 'Cows were eating grass in the field.'
  exampleTranslation: '牛が野原で草を食べていました。'
- id: word-air
  headword: 'air'
  meaning: '空気、空中'
  example: "Let's go outside for some fresh air."
  exampleTranslation: '新鮮な空気を吸いに外へ出ましょう。'
- id: word-news
  headword: 'news'
  meaning: 'ニュース、知らせ'
  example: 'I have some good news for you.'
  exampleTranslation: 'あなたによい知らせがあります。'
- id: word-homework
  headword: 'homework'
  meaning: '宿題'
  example: 'Have you finished your homework yet?'
  exampleTranslation: 'もう宿題は終わりましたか。'
- id: word-stage
  headword: 'stage'
  meaning: '舞台、段階'
  example: 'I felt nervous standing on the stage.'
  exampleTranslation: '舞台に立って、私は緊張しました。'
- id: word-address
  headword: 'address'
  meaning: '住所、アドレス'
  example: 'Please send the box to this address.'
  exampleTranslation: 'その箱をこの住所に送ってください。'
- id: word-culture
  headword: 'culture'
  meaning: '文化'
  example: 'Maria is interested in Japanese culture.'
  exampleTranslation: 'マリアは日本の文化に興味があります。'
- id: word-reading
  headword: 'reading'
  meaning: '読書、読むこと'
  example: 'This quiet room is perfect for reading.'
  exampleTranslation: 'この静かな部屋は読書にぴったりです。'
- id: word-foot
  headword: 'foot'
  meaning: '足、フィート'
  example: 'Someone stepped on my foot on the train.'
  exampleTranslation: '電車でだれかに足を踏まれました。'
- id: word-ground
  headword: 'ground'
  meaning: '地面、運動場'
  example: 'The ground was wet after the rain.'
  exampleTranslation: '雨のあとで地面はぬれていました。'
- id: word-animal
  headword: 'animal'
  meaning: '動物'
  example: 'Many wild animals live in this forest.'
  exampleTranslation: 'この森には多くの野生動物がすんでいます。'
- id: word-fight
  headword: 'fight'
  meaning: 'けんか、戦い'
  example: 'I had a fight with my brother.'
  exampleTranslation: '私は弟とけんかをしました。'
- id: word-leader
  headword: 'leader'
  meaning: '指導者、リーダー'
  example: 'We chose Hana as our group leader.'
  exampleTranslation: '私たちはハナをグループのリーダーに選びました。'
- id: word-street
  headword: 'street'
  meaning: '通り、街路'
  example: 'Look both ways before crossing the street.'
  exampleTranslation: '通りを渡る前に左右を見なさい。'
- id: word-wife
  headword: 'wife'
  meaning: '妻'
  example: 'He met his wife in college.'
  exampleTranslation: '彼は大学で妻と出会いました。'
- id: word-sport
  headword: 'sport'
  meaning: 'スポーツ'
  example: 'Which sport is popular in your country?'
  exampleTranslation: 'あなたの国ではどのスポーツが人気ですか。'
- id: word-voice
  headword: 'voice'
  meaning: '声'
  example: 'Please speak in a louder voice.'
  exampleTranslation: 'もっと大きな声で話してください。'
- id: word-piece
  headword: 'piece'
  meaning: '1切れ、1つ、かけら'
  example: 'Would you like a piece of cake?'
  exampleTranslation: 'ケーキを1切れいかがですか。'
- id: word-fire
  headword: 'fire'
  meaning: '火、火事'
  example: 'We sat around the fire to keep warm.'
  exampleTranslation: '私たちは暖をとるために火を囲んで座りました。'
- id: word-store
  headword: 'store'
  meaning: '店'
  example: 'What time does the store open?'
  exampleTranslation: 'その店は何時に開きますか。'
- id: word-arm
  headword: 'arm'
  meaning: '腕'
  example: 'Jack broke his left arm while skiing.'
  exampleTranslation: 'ジャックはスキーをしていて左腕を骨折しました。'
- id: word-heart
  headword: 'heart'
  meaning: '心臓、心'
  example: 'My heart was beating fast after the race.'
  exampleTranslation: '競走のあと、私の心臓はどきどきしていました。'
- id: word-bank
  headword: 'bank'
  meaning: '銀行、土手'
  example: 'I need to get money from the bank.'
  exampleTranslation: '銀行でお金をおろす必要があります。'
- id: word-surprise
  headword: 'surprise'
  meaning: '驚き、思いがけないこと'
  example: 'Her sudden visit was a big surprise.'
  exampleTranslation: '彼女の突然の訪問は大きな驚きでした。'
- id: word-art
  headword: 'art'
  meaning: '芸術、美術'
  example: 'Nina went to Paris to study art.'
  exampleTranslation: 'ニーナは美術を学ぶためにパリへ行きました。'
- id: word-page
  headword: 'page'
  meaning: 'ページ'
  example: 'Open your books to page twenty.'
  exampleTranslation: '本の20ページを開きなさい。'
- id: word-summer
  headword: 'summer'
  meaning: '夏'
  example: 'We go to the beach every summer.'
  exampleTranslation: '私たちは毎年夏に海辺へ行きます。'
- id: word-drink
  headword: 'drink'
  meaning: '飲み物'
  example: 'Each lunch comes with a free drink.'
  exampleTranslation: 'どのランチにも無料の飲み物が付きます。'
- id: word-park
  headword: 'park'
  meaning: '公園'
  example: 'She runs in the park before breakfast.'
  exampleTranslation: '彼女は朝食前に公園を走ります。'
- id: word-key
  headword: 'key'
  meaning: 'かぎ'
  example: "I can't find my house key."
  exampleTranslation: '家のかぎが見つかりません。'
- id: word-november
  headword: 'November'
  meaning: '11月'
  example: 'The leaves turn red in November.'
  exampleTranslation: '11月には葉が赤く色づきます。'
- id: word-glasses
  headword: 'glasses'
  meaning: 'めがね'
  example: "I can't read without my glasses."
  exampleTranslation: '私はめがねがないと字が読めません。'
- id: word-bathroom
  headword: 'bathroom'
  meaning: '浴室、トイレ'
  example: 'May I use your bathroom, please?'
  exampleTranslation: 'トイレをお借りしてもいいですか。'
- id: word-lion
  headword: 'lion'
  meaning: 'ライオン'
  example: 'Lions live and hunt in groups.'
  exampleTranslation: 'ライオンは群れで暮らし、狩りをします。'
- id: word-paint
  headword: 'paint'
  meaning: 'ペンキ、絵の具'
  example: 'The paint on this bench is still wet.'
  exampleTranslation: 'このベンチのペンキはまだ乾いていません。'
- id: word-worker
  headword: 'worker'
  meaning: '働く人、労働者'
  example: 'This factory needs more workers in summer.'
  exampleTranslation: 'この工場では、夏にはもっと多くの労働者が必要です。'
- id: word-evening
  headword: 'evening'
  meaning: '夕方、晩'
  example: "I'll call you at seven this evening."
  exampleTranslation: '今晩7時に電話します。'
- id: word-skill
  headword: 'skill'
  meaning: '技能、技術'
  example: 'You need computer skills for this job.'
  exampleTranslation: 'この仕事にはコンピューターの技能が必要です。'
- id: word-son
  headword: 'son'
  meaning: '息子'
  example: 'Their son turned five last week.'
  exampleTranslation: '彼らの息子は先週5歳になりました。'
- id: word-character
  headword: 'character'
  meaning: '登場人物、性格、文字'
  example: 'Who is your favorite character in the story?'
  exampleTranslation: 'その物語でいちばん好きな登場人物はだれですか。'
- id: word-garbage
  headword: 'garbage'
  meaning: 'ごみ、生ごみ'
  example: 'Can you take out the garbage?'
  exampleTranslation: 'ごみを出してくれますか。'
- id: word-bed
  headword: 'bed'
  meaning: 'ベッド'
  example: 'The cat is sleeping on my bed.'
  exampleTranslation: '猫が私のベッドで眠っています。'
- id: word-dictionary
  headword: 'dictionary'
  meaning: '辞書'
  example: 'Look up the word in your dictionary.'
  exampleTranslation: 'その単語を辞書で調べなさい。'
- id: word-size
  headword: 'size'
  meaning: '大きさ、サイズ'
  example: 'Do you have this in a larger size?'
  exampleTranslation: 'これのもっと大きいサイズはありますか。'
- id: word-station
  headword: 'station'
  meaning: '駅'
  example: 'Get off at the next station.'
  exampleTranslation: '次の駅で降りてください。'
- id: word-player
  headword: 'player'
  meaning: '選手、演奏者'
  example: 'A soccer team has eleven players.'
  exampleTranslation: 'サッカーのチームには11人の選手がいます。'
- id: word-wall
  headword: 'wall'
  meaning: '壁、塀'
  example: 'We painted the kitchen walls white.'
  exampleTranslation: '私たちは台所の壁を白く塗りました。'
- id: word-painting
  headword: 'painting'
  meaning: '絵、絵画'
  example: 'This painting is over two hundred years old.'
  exampleTranslation: 'この絵は200年以上前のものです。'
- id: word-window
  headword: 'window'
  meaning: '窓'
  example: 'Do you mind if I open the window?'
  exampleTranslation: '窓を開けてもかまいませんか。'
- id: word-tree
  headword: 'tree'
  meaning: '木'
  example: "Let's rest under that big tree."
  exampleTranslation: 'あの大きな木の下で休みましょう。'
- id: word-college
  headword: 'college'
  meaning: '大学、単科大学'
  example: 'She hopes to go to college next year.'
  exampleTranslation: '彼女は来年大学へ行きたいと思っています。'
- id: word-board
  headword: 'board'
  meaning: '板、掲示板、黒板'
  example: 'Copy the sentences on the board.'
  exampleTranslation: '黒板の文を書き写しなさい。'
- id: word-holiday
  headword: 'holiday'
  meaning: '休日、祝日'
  example: 'The library is closed on national holidays.'
  exampleTranslation: '図書館は国民の祝日には休館です。'
- id: word-church
  headword: 'church'
  meaning: '教会'
  example: 'They got married in a small church.'
  exampleTranslation: '彼らは小さな教会で結婚しました。'
- id: word-machine
  headword: 'machine'
  meaning: '機械'
  example: 'Show me how to use this machine.'
  exampleTranslation: 'この機械の使い方を教えてください。'
- id: word-season
  headword: 'season'
  meaning: '季節、時期'
  example: 'Which season do you like best?'
  exampleTranslation: 'どの季節がいちばん好きですか。'
