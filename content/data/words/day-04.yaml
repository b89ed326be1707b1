- id: word-email
  headword: 'email'
  meaning: '電子メール、メール'
  example: 'Thank you for your email yesterday.'
  exampleTranslation: '昨日はメールをありがとうございました。'
- id: word-river
  headword: 'river'
  meaning: '川'
  example: 'This river runs through our town.'
  exampleTranslation: 'この川は私たちの町を流れています。'
- id: word-leaf
  headword: 'leaf'
  meaning: '葉'
  example: 'A yellow leaf fell from the tree.'
  exampleTranslation: '黄色い葉が1枚、木から落ちました。'
- id: word-corner
  headword: 'corner'
  meaning: '角、隅'
  example: 'Turn left at the second corner.'
  exampleTranslation: '2つ目の角を左に曲がってください。'
- id: word-towel
  headword: 'towel'
  meaning: 'タオル'
  example: 'Dry your hair with this towel.'
  exampleTranslation: 'このタオルで髪をふきなさい。'
- id: word-cook
  headword: 'cook'
  meaning: '料理人、コック'
  example: 'He works as a cook on a ship.'
  exampleTranslation: '彼は船で料理人として働いています。'
- id: word-driver
  headword: 'driver'
  meaning: '運転手'
  example: 'Pay the driver when you get off.'
  exampleTranslation: '降りるときに運転手に支払ってください。'
- id: word-ball
  headword: 'ball'
  meaning: 'ボール、球'
  example: 'Throw the ball back to me.'
  exampleTranslation: 'ボールを私に投げ返して。'
- id: word-north
  headword: 'north'
  meaning: '北、北部'
  example: 'A cold wind is blowing from the north.'
  exampleTranslation: '北から冷たい風が吹いています。'
- id: word-photo
  headword: 'photo'
  meaning: '写真'
  example: "You can't take photos inside the museum."
  exampleTranslation: '博物館の中では写真を撮れません。'
- id: word-map
  headword: 'map'
  meaning: '地図'
  example: 'Where are we on this map?'
  exampleTranslation: '私たちはこの地図のどこにいますか。'
- id: word-island
  headword: 'island'
  meaning: '島'
  example: 'You can reach the island by boat.'
  exampleTranslation: 'その島へは船で行けます。'
- id: word-bench
  headword: 'bench'
  meaning: 'ベンチ'
  example: 'We ate lunch on a park bench.'
  exampleTranslation: '私たちは公園のベンチで昼食を食べました。'
- id: word-football
  headword: 'football'
  meaning: 'フットボール、サッカー'
  example: 'American football is very popular at his school.'
  exampleTranslation: '彼の学校ではアメリカンフットボールがとても人気です。'
- id: word-neighbor
  headword: 'neighbor'
  meaning: '隣人、近所の人'
  example: "Our neighbor waters the plants when we're away."
  exampleTranslation: '私たちが留守のときは、近所の人が植物に水をやってくれます。'
- id: word-calendar
  headword: 'calendar'
  meaning: 'カレンダー、暦'
  example: 'Mark the exam date on your calendar.'
  exampleTranslation: 'カレンダーの試験の日に印をつけなさい。'
- id: word-table-tennis
  headword: 'table tennis'
  meaning: '卓球'
  example: 'We played table tennis at the hotel.'
  exampleTranslation: '私たちはホテルで卓球をしました。'
- id: word-tool
  headword: 'tool'
  meaning: '道具'
  example: 'What tools do I need to fix this?'
  exampleTranslation: 'これを直すにはどんな道具が必要ですか。'
- id: word-belt
  headword: 'belt'
  meaning: 'ベルト'
  example: 'These pants are loose, so I need a belt.'
  exampleTranslation: 'このズボンはゆるいので、ベルトが必要です。'
- id: word-smoke
  headword: 'smoke'
  meaning: '煙'
  example: 'Black smoke was rising from the building.'
  exampleTranslation: '建物から黒い煙が上がっていました。'
- id: word-rain
  headword: 'rain'
  meaning: '雨'
  example: 'The game was canceled because of rain.'
  exampleTranslation: '試合は雨のため中止になりました。'
- id: word-lesson
  headword: 'lesson'
  meaning: '授業、レッスン、教訓'
  example: 'Mai takes piano lessons twice a week.'
  exampleTranslation: 'マイは週に2回ピアノのレッスンを受けています。'
- id: word-brain
  headword: 'brain'
  meaning: '脳、頭脳'
  example: 'Your brain needs sleep to work well.'
  exampleTranslation: '脳がよく働くには睡眠が必要です。'
- id: word-bottom
  headword: 'bottom'
  meaning: '底、いちばん下'
  example: 'My keys were at the bottom of my bag.'
  exampleTranslation: 'かぎはかばんの底にありました。'
- id: word-mountain
  headword: 'mountain'
  meaning: '山'
  example: 'Those mountains are covered with snow.'
  exampleTranslation: 'あの山々は雪におおわれています。'
- id: word-ticket
  headword: 'ticket'
  meaning: '切符、チケット'
  example: 'How much is a ticket to Nagoya?'
  exampleTranslation: '名古屋までの切符はいくらですか。'
- id: word-meal
  headword: 'meal'
  meaning: '食事'
  example: 'Take this medicine after every meal.'
  exampleTranslation: '毎回の食事のあとにこの薬を飲んでください。'
- id: word-bag
  headword: 'bag'
  meaning: 'かばん、袋'
  example: 'Whose bag is this on the chair?'
  exampleTranslation: 'いすの上にあるこのかばんはだれのですか。'
- id: word-tiger
  headword: 'tiger'
  meaning: 'トラ'
  example: 'Tigers usually hunt alone at night.'
  exampleTranslation: 'トラはふつう夜に単独で狩りをします。'
- id: word-zoo
  headword: 'zoo'
  meaning: '動物園'
  example: 'A baby panda was born at the zoo.'
  exampleTranslation: '動物園でパンダの赤ちゃんが生まれました。'
- id: word-owner
  headword: 'owner'
  meaning: '持ち主、所有者'
  example: "We're looking for the owner of this bicycle."
  exampleTranslation: 'この自転車の持ち主を探しています。'
- id: word-plane
  headword: 'plane'
  meaning: '飛行機'
  example: 'Our plane will land in twenty minutes.'
  exampleTranslation: '私たちの飛行機はあと20分で着陸します。'
- id: word-lady
  headword: 'lady'
  meaning: '女性、婦人'
  example: 'He gave his seat to an elderly lady.'
  exampleTranslation: '彼は年配の女性に席をゆずりました。'
- id: word-bird
  headword: 'bird'
  meaning: '鳥'
  example: 'Birds are singing outside my window.'
  exampleTranslation: '窓の外で鳥がさえずっています。'
- id: word-jam
  headword: 'jam'
  meaning: 'ジャム、混雑'
  example: 'Grandma makes her own blueberry jam.'
  exampleTranslation: 'おばあちゃんはブルーベリーのジャムを手作りします。'
- id: word-princess
  headword: 'princess'
  meaning: '王女、姫'
  example: 'In this story, a princess saves her country.'
  exampleTranslation: 'この物語では、王女が自分の国を救います。'
- id: word-beef
  headword: 'beef'
  meaning: '牛肉'
  example: 'Is this curry made with beef or pork?'
  exampleTranslation: 'このカレーに使われているのは牛肉ですか、豚肉ですか。'
- id: word-earth
  headword: 'earth'
  meaning: '地球、大地'
  example: 'The earth goes around the sun.'
  exampleTranslation: '地球は太陽の周りを回っています。'
- id: word-coin
  headword: 'coin'
  meaning: '硬貨、コイン'
  example: 'This ticket machine only takes coins.'
  exampleTranslation: 'この券売機では硬貨しか使えません。'
- id: word-topic
  headword: 'topic'
  meaning: '話題、テーマ'
  example: 'Choose one topic for your speech.'
  exampleTranslation: 'スピーチのテーマを1つ選びなさい。'
- id: word-beach
  headword: 'beach'
  meaning: '浜辺、海辺'
  example: 'The kids collected shells on the beach.'
  exampleTranslation: '子どもたちは浜辺で貝殻を集めました。'
- id: word-flower
  headword: 'flower'
  meaning: '花'
  example: 'These flowers bloom in early spring.'
  exampleTranslation: 'これらの花は早春に咲きます。'
- id: word-boat
  headword: 'boat'
  meaning: 'ボート、小舟'
  example: 'We crossed the lake in a small boat.'
  exampleTranslation: '私たちは小さなボートで湖を渡りました。'
- id: word-fan
  headword: 'fan'
  meaning: 'ファン、扇風機、うちわ'
  example: "I'm a big fan of this band."
  exampleTranslation: '私はこのバンドの大ファンです。'
- id: word-bookstore
  headword: 'bookstore'
  meaning: '書店、本屋'
  example: 'I got this dictionary at the bookstore.'
  exampleTranslation: 'この辞書は書店で買いました。'
- id: word-kitchen
  headword: 'kitchen'
  meaning: '台所'
  example: 'Dad is making pancakes in the kitchen.'
  exampleTranslation: 'お父さんは台所でパンケーキを作っています。'
- id: word-engineer
  headword: 'engineer'
  meaning: '技術者、エンジニア'
  example: 'A team of engineers designed this bridge.'
  exampleTranslation: '技術者のチームがこの橋を設計しました。'
- id: word-nurse
  headword: 'nurse'
  meaning: '看護師'
  example: 'A nurse took my temperature first.'
  exampleTranslation: 'まず看護師が私の体温を測りました。'
- id: word-tomato
  headword: 'tomato'
  meaning: 'トマト'
  example: 'Pick the tomatoes when they turn red.'
  exampleTranslation: 'トマトは赤くなったら収穫してください。'
- id: word-elephant
  headword: 'elephant'
  meaning: 'ゾウ'
  example: 'Elephants use their trunks to pick up food.'
  exampleTranslation: 'ゾウは鼻を使って食べ物を拾い上げます。'
- id: word-winter
  headword: 'winter'
  meaning: '冬'
  example: 'We get a lot of snow in winter.'
  exampleTranslation: '冬には雪がたくさん降ります。'
- id: word-umbrella
  headword: 'umbrella'
  meaning: '傘'
  example: 'Take an umbrella in case it rains.'
  exampleTranslation: '雨が降るといけないので傘を持っていきなさい。'
- id: word-spring
  headword: 'spring'
  meaning: '春、泉、ばね'
  example: 'In Japan, school starts in spring.'
  exampleTranslation: '日本では学校は春に始まります。'
- id: word-rabbit
  headword: 'rabbit'
  meaning: 'ウサギ'
  example: 'Rabbits have long ears and short tails.'
  exampleTranslation: 'ウサギは耳が長く、しっぽが短いです。'
- id: word-lunch
  headword: 'lunch'
  meaning: '昼食、弁当'
  example: 'I had noodles for lunch today.'
  exampleTranslation: '今日は昼食にめん類を食べました。'
- id: word-pool
  headword: 'pool'
  meaning: 'プール'
  example: 'Hotel guests can swim in the pool.'
  exampleTranslation: 'ホテルの宿泊客はプールで泳げます。'
- id: word-march
  headword: 'March'
  meaning: '3月'
  example: 'My sister will graduate in March.'
  exampleTranslation: '姉は3月に卒業します。'
- id: word-monday
  headword: 'Monday'
  meaning: '月曜日'
  example: 'See you at school on Monday.'
  exampleTranslation: '月曜日に学校で会いましょう。'
- id: word-coach
  headword: 'coach'
  meaning: 'コーチ、監督'
  example: 'Our coach told us to run faster.'
  exampleTranslation: 'コーチは私たちにもっと速く走るように言いました。'
- id: word-whale
  headword: 'whale'
  meaning: 'クジラ'
  example: 'Whales come up to the surface to breathe.'
  exampleTranslation: 'クジラは息をするために水面に上がってきます。'
- id: word-sock
  headword: 'sock'
  meaning: '靴下'
  example: 'Wear thick socks to keep your feet warm.'
  exampleTranslation: '足を冷やさないように厚い靴下をはきなさい。'
- id: word-sun
  headword: 'sun'
  meaning: '太陽、日光'
  example: 'The sun rises in the east.'
  exampleTranslation: '太陽は東から昇ります。'
- id: word-actor
  headword: 'actor'
  meaning: '俳優'
  example: 'Which actor plays the hero in this movie?'
  exampleTranslation: 'この映画ではどの俳優が主人公を演じていますか。'
- id: word-forest
  headword: 'forest'
  meaning: '森、森林'
  example: 'They got lost in the dark forest.'
  exampleTranslation: '彼らは暗い森の中で道に迷いました。'
- id: word-stone
  headword: 'stone'
  meaning: '石'
  example: 'That old bridge is made of stone.'
  exampleTranslation: 'あの古い橋は石でできています。'
- id: word-egg
  headword: 'egg'
  meaning: '卵'
  example: 'Break two eggs into a bowl.'
  exampleTranslation: '卵を2個、ボウルに割り入れてください。'
- id: word-balloon
  headword: 'balloon'
  meaning: '風船、気球'
  example: 'We decorated the room with colorful balloons.'
  exampleTranslation: '私たちは色とりどりの風船で部屋を飾りました。'
- id: word-concert
  headword: 'concert'
  meaning: 'コンサート、演奏会'
  example: 'Tickets for the concert sold out quickly.'
  exampleTranslation: 'そのコンサートのチケットはすぐに売り切れました。'
- id: word-banana
  headword: 'banana'
  meaning: 'バナナ'
  example: 'These bananas are still too green to eat.'
  exampleTranslation: 'このバナナはまだ青すぎて食べられません。'
- id: word-hobby
  headword: 'hobby'
  meaning: '趣味'
  example: 'Baking bread is my new hobby.'
  exampleTranslation: 'パンを焼くことが私の新しい趣味です。'
- id: word-camera
  headword: 'camera'
  meaning: 'カメラ'
  example: 'Look at the camera and smile.'
  exampleTranslation: 'カメラを見て笑ってください。'
- id: word-theater
  headword: 'theater'
  meaning: '劇場、映画館'
  example: 'We saw a musical at the new theater.'
  exampleTranslation: '私たちは新しい劇場でミュージカルを見ました。'
- id: word-coffee
  headword: 'coffee'
  meaning: 'コーヒー'
  example: 'Do you take sugar in your coffee?'
  exampleTranslation: 'コーヒーに砂糖は入れますか。'
- id: word-museum
  headword: 'museum'
  meaning: '博物館、美術館'
  example: 'We saw dinosaur bones at the museum.'
  exampleTranslation: '私たちは博物館で恐竜の骨を見ました。'
- id: word-scientist
  headword: 'scientist'
  meaning: '科学者'
  example: 'Scientists have found a new kind of fish.'
  exampleTranslation: '科学者たちは新種の魚を発見しました。'
- id: word-gift
  headword: 'gift'
  meaning: '贈り物'
  example: 'Could you wrap this as a gift?'
  exampleTranslation: 'これを贈り物用に包んでいただけますか。'
- id: word-guest
  headword: 'guest'
  meaning: '招待客、宿泊客'
  example: 'Fifty guests came to their wedding.'
  exampleTranslation: '彼らの結婚式には50人の招待客が来ました。'
- id: word-bedroom
  headword: 'bedroom'
  meaning: '寝室'
  example: 'This apartment has two small bedrooms.'
  exampleTranslation: 'このアパートには小さな寝室が2つあります。'
- id: word-mouth
  headword: 'mouth'
  meaning: '口'
  example: "Don't talk with your mouth full."
  exampleTranslation: '口に食べ物をほおばったまま話してはいけません。'
- id: word-noise
  headword: 'noise'
  meaning: '騒音、物音'
  example: 'I heard a strange noise last night.'
  exampleTranslation: '昨夜、変な物音が聞こえました。'
- id: word-gold
  headword: 'gold'
  meaning: '金、黄金'
  example: 'Is this necklace made of real gold?'
  exampleTranslation: 'このネックレスは本物の金でできていますか。'
- id: word-baseball
  headword: 'baseball'
  meaning: '野球'
  example: 'We played baseball until it got dark.'
  exampleTranslation: '私たちは暗くなるまで野球をしました。'
- id: word-golf
  headword: 'golf'
  meaning: 'ゴルフ'
  example: 'Grandpa plays golf with his old friends.'
  exampleTranslation: 'おじいちゃんは昔からの友人とゴルフをします。'
- id: word-shoe
  headword: 'shoe'
  meaning: '靴'
  example: 'Please take off your shoes here.'
  exampleTranslation: 'ここで靴を脱いでください。'
- id: word-hall
  headword: 'hall'
  meaning: 'ホール、会館、廊下'
  example: 'This hall can hold five hundred people.'
  exampleTranslation: 'このホールには500人が入れます。'
- id: word-classroom
  headword: 'classroom'
  meaning: '教室'
  example: 'Students clean their classroom after lunch.'
  exampleTranslation: '生徒たちは昼食後に教室を掃除します。'
- id: word-august
  headword: 'August'
  meaning: '8月'
  example: "It's too hot to run outside in August."
  exampleTranslation: '8月は暑すぎて外を走れません。'
- id: word-vacation
  headword: 'vacation'
  meaning: '休暇、休み'
  example: 'Where are you going for summer vacation?'
  exampleTranslation: '夏休みにはどこへ行く予定ですか。'
- id: word-cup
  headword: 'cup'
  meaning: 'カップ、茶わん'
  example: 'She poured tea into my cup.'
  exampleTranslation: '彼女は私のカップに紅茶を注ぎました。'
- id: word-pizza
  headword: 'pizza'
  meaning: 'ピザ'
  example: 'Shall we order a pizza tonight?'
  exampleTranslation: '今夜はピザを注文しましょうか。'
- id: word-foreigner
  headword: 'foreigner'
  meaning: '外国人'
  example: 'The city offers free Japanese classes for foreigners.'
  exampleTranslation: '市は外国人向けに無料の日本語教室を開いています。'
- id: word-finger
  headword: 'finger'
  meaning: '（手の）指'
  example: 'I cut my finger while cooking.'
  exampleTranslation: '料理中に指を切りました。'
- id: word-hole
  headword: 'hole'
  meaning: '穴'
  example: "There's a hole in my sock."
  exampleTranslation: '靴下に穴があいています。'
- id: word-noon
  headword: 'noon'
  meaning: '正午'
  example: 'Our lunch break starts at noon.'
  exampleTranslation: '私たちの昼休みは正午に始まります。'
- id: word-birth
  headword: 'birth'
  meaning: '誕生、出生'
  example: 'They celebrated the birth of their first child.'
  exampleTranslation: '彼らは初めての子どもの誕生を祝いました。'
- id: word-factory
  headword: 'factory'
  meaning: '工場'
  example: 'That factory makes parts for cars.'
  exampleTranslation: 'あの工場は自動車の部品を作っています。'
- id: word-dining-room
  headword: 'dining room'
  meaning: '食堂、ダイニングルーム'
  example: 'Dinner is ready in the dining room.'
  exampleTranslation: 'ダイニングルームに夕食の用意ができています。'
- id: word-bridge
  headword: 'bridge'
  meaning: '橋'
  example: 'Cross the bridge and turn right.'
  exampleTranslation: '橋を渡って右に曲がってください。'
- id: word-cartoon
  headword: 'cartoon'
  meaning: 'アニメ、漫画'
  example: 'My little brother watches cartoons after school.'
  exampleTranslation: '弟は放課後にアニメを見ます。'
- id: word-ice
  headword: 'ice'
  meaning: '氷'
  example: 'No ice in my drink, please.'
  exampleTranslation: '飲み物には氷を入れないでください。'
