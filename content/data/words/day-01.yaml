- id: word-time
  headword: 'time'
  meaning: '時間、時刻、〜回'
  example: 'Do we have time for a cup of tea?'
  exampleTranslation: 'お茶を1杯飲む時間はありますか。'
- id: word-people
  headword: 'people'
  meaning: '人々'
  example: 'Many people were waiting outside the new store.'
  exampleTranslation: '多くの人々が新しい店の外で待っていました。'
- id: word-year
  headword: 'year'
  meaning: '年、〜歳'
  example: 'We moved to Osaka two years ago.'
  exampleTranslation: '私たちは2年前に大阪へ引っ越しました。'
- id: word-work
  headword: 'work'
  meaning: '仕事、作品'
  example: 'I usually finish my work at five.'
  exampleTranslation: '私はたいてい5時に仕事を終えます。'
- id: word-way
  headword: 'way'
  meaning: '道、方法'
  example: 'Could you tell me the way to the station?'
  exampleTranslation: '駅へ行く道を教えていただけますか。'
- id: word-day
  headword: 'day'
  meaning: '日、1日'
  example: 'It rained for three days last week.'
  exampleTranslation: '先週は3日間雨が降りました。'
- id: word-thing
  headword: 'thing'
  meaning: '物、こと'
  example: 'Put your things in this locker.'
  exampleTranslation: '自分の物はこのロッカーに入れてください。'
- id: word-right
  headword: 'right'
  meaning: '右、権利'
  example: "You'll see the bank on your right."
  exampleTranslation: '右側に銀行が見えますよ。'
- id: word-back
  headword: 'back'
  meaning: '後ろ、背中'
  example: 'Two seats are free at the back of the bus.'
  exampleTranslation: 'バスの後ろの席が2つ空いています。'
- id: word-child
  headword: 'child'
  meaning: '子ども'
  example: 'When I was a child, I loved trains.'
  exampleTranslation: '子どものころ、私は電車が大好きでした。'
- id: word-life
  headword: 'life'
  meaning: '生活、人生、命'
  example: 'How is your new life in Canada?'
  exampleTranslation: 'カナダでの新しい生活はどうですか。'
- id: word-man
  headword: 'man'
  meaning: '男性、男の人'
  example: 'Who is that man talking to your sister?'
  exampleTranslation: 'あなたのお姉さんと話しているあの男の人はだれですか。'
- id: word-change
  headword: 'change'
  meaning: '変化、変更、おつり'
  example: 'There was a sudden change in the weather.'
  exampleTranslation: '天気に急な変化がありました。'
- id: word-place
  headword: 'place'
  meaning: '場所'
  example: 'This is a good place to have lunch.'
  exampleTranslation: 'ここは昼食をとるのによい場所です。'
- id: word-problem
  headword: 'problem'
  meaning: '問題'
  example: "Let's solve this problem together after class."
  exampleTranslation: '授業のあとで、この問題を一緒に解きましょう。'
- id: word-lot
  headword: 'lot'
  meaning: 'たくさん、用地'
  example: 'I learned a lot from this book.'
  exampleTranslation: '私はこの本からたくさんのことを学びました。'
- id: word-number
  headword: 'number'
  meaning: '数、番号'
  example: 'Choose a number between one and ten.'
  exampleTranslation: '1から10までの数を1つ選んでください。'
- id: word-part
  headword: 'part'
  meaning: '部分、役、部品'
  example: 'Which part of the movie did you like?'
  exampleTranslation: 'その映画のどの部分が気に入りましたか。'
- id: word-point
  headword: 'point'
  meaning: '点、得点、要点'
  example: 'Our team lost by only one point.'
  exampleTranslation: '私たちのチームはわずか1点差で負けました。'
- id: word-help
  headword: 'help'
  meaning: '助け、手伝い'
  example: 'Thanks a lot for your help today.'
  exampleTranslation: '今日は手伝ってくれて本当にありがとう。'
- id: word-country
  headword: 'country'
  meaning: '国、いなか'
  example: 'How many countries have you visited?'
  exampleTranslation: 'これまでにいくつの国を訪れましたか。'
- id: word-school
  headword: 'school'
  meaning: '学校'
  example: 'Ken walks to school with his friends.'
  exampleTranslation: 'ケンは友達と歩いて学校へ行きます。'
- id: word-end
  headword: 'end'
  meaning: '終わり、端'
  example: 'Everyone cried at the end of the movie.'
  exampleTranslation: '映画の終わりにはみんなが泣きました。'
- id: word-world
  headword: 'world'
  meaning: '世界'
  example: 'Someday I want to travel around the world.'
  exampleTranslation: 'いつか世界中を旅したいです。'
- id: word-week
  headword: 'week'
  meaning: '週、1週間'
  example: 'Emma works three days a week.'
  exampleTranslation: 'エマは週に3日働いています。'
- id: word-home
  headword: 'home'
  meaning: '家、家庭'
  example: 'I left my phone at home today.'
  exampleTranslation: '今日は携帯電話を家に置いてきてしまいました。'
- id: word-course
  headword: 'course'
  meaning: '講座、コース、進路'
  example: 'This English course lasts for six weeks.'
  exampleTranslation: 'この英語の講座は6週間続きます。'
- id: word-house
  headword: 'house'
  meaning: '家、住宅'
  example: 'They live in a house with a red roof.'
  exampleTranslation: '彼らは赤い屋根の家に住んでいます。'
- id: word-group
  headword: 'group'
  meaning: 'グループ、集団'
  example: 'Please make groups of four students.'
  exampleTranslation: '生徒4人ずつのグループを作ってください。'
- id: word-case
  headword: 'case'
  meaning: '場合、容器、事件'
  example: 'In that case, we should take a taxi.'
  exampleTranslation: 'その場合は、タクシーに乗ったほうがいいですね。'
- id: word-woman
  headword: 'woman'
  meaning: '女性、女の人'
  example: 'A young woman helped me carry my bags.'
  exampleTranslation: '若い女性が荷物を運ぶのを手伝ってくれました。'
- id: word-book
  headword: 'book'
  meaning: '本'
  example: 'You can borrow five books at a time.'
  exampleTranslation: '本は一度に5冊借りられます。'
- id: word-family
  headword: 'family'
  meaning: '家族'
  example: 'There are five people in my family.'
  exampleTranslation: '私の家族は5人です。'
- id: word-kind
  headword: 'kind'
  meaning: '種類'
  example: 'What kind of music do you like?'
  exampleTranslation: 'どんな種類の音楽が好きですか。'
- id: word-question
  headword: 'question'
  meaning: '質問、問題'
  example: 'May I ask you a question?'
  exampleTranslation: '質問をしてもいいですか。'
- id: word-hand
  headword: 'hand'
  meaning: '手'
  example: 'Wash your hands before you eat.'
  exampleTranslation: '食べる前に手を洗いなさい。'
- id: word-money
  headword: 'money'
  meaning: 'お金'
  example: 'Yuki is saving money for a new computer.'
  exampleTranslation: 'ユキは新しいコンピューターを買うためにお金をためています。'
- id: word-name
  headword: 'name'
  meaning: '名前'
  example: 'How do you spell your name?'
  exampleTranslation: 'あなたの名前はどうつづりますか。'
- id: word-friend
  headword: 'friend'
  meaning: '友達'
  example: 'Tom made many friends at his new school.'
  exampleTranslation: 'トムは新しい学校でたくさんの友達を作りました。'
- id: word-month
  headword: 'month'
  meaning: '（暦の）月、1か月'
  example: 'February is the shortest month of the year.'
  exampleTranslation: '2月は1年でいちばん短い月です。'
- id: word-business
  headword: 'business'
  meaning: '商売、事業、仕事'
  example: 'She started a small business selling bread.'
  exampleTranslation: '彼女はパンを売る小さな商売を始めました。'
- id: word-information
  headword: 'information'
  meaning: '情報'
  example: 'For more information, please visit our website.'
  exampleTranslation: 'さらに詳しい情報は、当社のウェブサイトをご覧ください。'
- id: word-order
  headword: 'order'
  meaning: '注文、順序、命令'
  example: 'May I take your order now?'
  exampleTranslation: 'ご注文をお伺いしてもよろしいですか。'
- id: word-word
  headword: 'word'
  meaning: '単語、言葉'
  example: 'What does this word mean in Japanese?'
  exampleTranslation: 'この単語は日本語でどういう意味ですか。'
- id: word-love
  headword: 'love'
  meaning: '愛、愛情'
  example: 'Her letter was full of love for her children.'
  exampleTranslation: '彼女の手紙は子どもたちへの愛情にあふれていました。'
- id: word-job
  headword: 'job'
  meaning: '仕事、職'
  example: 'My brother found a job at a hotel.'
  exampleTranslation: '兄はホテルでの仕事を見つけました。'
- id: word-plan
  headword: 'plan'
  meaning: '計画、予定'
  example: 'Do you have any plans for tomorrow?'
  exampleTranslation: '明日は何か予定がありますか。'
- id: word-result
  headword: 'result'
  meaning: '結果'
  example: 'You will get your test results next month.'
  exampleTranslation: 'テストの結果は来月届きます。'
- id: word-example
  headword: 'example'
  meaning: '例'
  example: 'Can you give me an easy example?'
  exampleTranslation: '簡単な例を挙げてくれますか。'
- id: word-program
  headword: 'program'
  meaning: '番組、計画、プログラム'
  example: 'We watched a TV program about pandas.'
  exampleTranslation: '私たちはパンダについてのテレビ番組を見ました。'
- id: word-hour
  headword: 'hour'
  meaning: '1時間'
  example: 'It takes an hour to get there.'
  exampleTranslation: 'そこへ行くには1時間かかります。'
- id: word-student
  headword: 'student'
  meaning: '生徒、学生'
  example: 'About three hundred students go to this school.'
  exampleTranslation: 'この学校には約300人の生徒が通っています。'
- id: word-face
  headword: 'face'
  meaning: '顔'
  example: 'He washed his face with cold water.'
  exampleTranslation: '彼は冷たい水で顔を洗いました。'
- id: word-hope
  headword: 'hope'
  meaning: '希望、望み'
  example: "The doctor's words gave us hope."
  exampleTranslation: '医師の言葉は私たちに希望を与えてくれました。'
- id: word-idea
  headword: 'idea'
  meaning: '考え、アイデア'
  example: 'Mika had a great idea for the party.'
  exampleTranslation: 'ミカはパーティーのためのすばらしいアイデアを思いつきました。'
- id: word-room
  headword: 'room'
  meaning: '部屋'
  example: 'Clean your room before you go out.'
  exampleTranslation: '出かける前に部屋を掃除しなさい。'
- id: word-reason
  headword: 'reason'
  meaning: '理由'
  example: 'Tell me the reason why you were late.'
  exampleTranslation: '遅れた理由を教えてください。'
- id: word-form
  headword: 'form'
  meaning: '記入用紙、形'
  example: 'Please fill out this form in English.'
  exampleTranslation: 'この用紙に英語で記入してください。'
- id: word-head
  headword: 'head'
  meaning: '頭'
  example: 'Be careful not to hit your head.'
  exampleTranslation: '頭をぶつけないように気をつけてください。'
- id: word-car
  headword: 'car'
  meaning: '車、自動車'
  example: 'Where can I park my car?'
  exampleTranslation: '車はどこにとめられますか。'
- id: word-person
  headword: 'person'
  meaning: '人'
  example: 'Our new neighbor is a very kind person.'
  exampleTranslation: '新しい隣人はとても親切な人です。'
- id: word-city
  headword: 'city'
  meaning: '都市、市'
  example: 'Sapporo is the largest city in Hokkaido.'
  exampleTranslation: '札幌は北海道でいちばん大きな都市です。'
- id: word-night
  headword: 'night'
  meaning: '夜'
  example: 'It gets very cold here at night.'
  exampleTranslation: 'ここは夜になるととても冷えます。'
- id: word-line
  headword: 'line'
  meaning: '線、列'
  example: 'Draw a straight line between the two points.'
  exampleTranslation: '2つの点の間にまっすぐな線を引きなさい。'
- id: word-present
  headword: 'present'
  meaning: 'プレゼント、現在'
  example: 'This watch was a present from my aunt.'
  exampleTranslation: 'この腕時計はおばからのプレゼントでした。'
- id: word-side
  headword: 'side'
  meaning: '側、側面'
  example: 'The bank is on the other side of the street.'
  exampleTranslation: '銀行は通りの反対側にあります。'
- id: word-age
  headword: 'age'
  meaning: '年齢、時代'
  example: 'Children of all ages can enjoy this game.'
  exampleTranslation: 'このゲームはどの年齢の子どもでも楽しめます。'
- id: word-train
  headword: 'train'
  meaning: '電車、列車'
  example: "Hurry, or we'll miss the last train."
  exampleTranslation: '急がないと最終電車に乗り遅れますよ。'
- id: word-price
  headword: 'price'
  meaning: '値段、価格'
  example: 'The price of eggs went up again.'
  exampleTranslation: '卵の値段がまた上がりました。'
- id: word-parent
  headword: 'parent'
  meaning: '親'
  example: 'Both of my parents work on Saturdays.'
  exampleTranslation: '私の親は2人とも土曜日に働いています。'
- id: word-party
  headword: 'party'
  meaning: 'パーティー、政党'
  example: "We're having a welcome party for Lisa."
  exampleTranslation: 'リサの歓迎パーティーを開く予定です。'
- id: word-story
  headword: 'story'
  meaning: '物語、話'
  example: 'Grandpa told us a funny story.'
  exampleTranslation: 'おじいちゃんは私たちにおもしろい話をしてくれました。'
- id: word-shopping
  headword: 'shopping'
  meaning: '買い物'
  example: 'We do our shopping on Sunday mornings.'
  exampleTranslation: '私たちは日曜日の午前中に買い物をします。'
- id: word-care
  headword: 'care'
  meaning: '世話、注意'
  example: 'Who takes care of your dog?'
  exampleTranslation: 'だれがあなたの犬の世話をしているのですか。'
- id: word-water
  headword: 'water'
  meaning: '水'
  example: 'Could I have a glass of water?'
  exampleTranslation: '水を1杯いただけますか。'
- id: word-watch
  headword: 'watch'
  meaning: '腕時計'
  example: 'My watch is five minutes slow.'
  exampleTranslation: '私の腕時計は5分遅れています。'
- id: word-test
  headword: 'test'
  meaning: 'テスト、検査'
  example: 'Did you pass the math test?'
  exampleTranslation: '数学のテストには合格しましたか。'
- id: word-mother
  headword: 'mother'
  meaning: '母、母親'
  example: 'Aya looks just like her mother.'
  exampleTranslation: 'アヤはお母さんにそっくりです。'
- id: word-walk
  headword: 'walk'
  meaning: '散歩、歩くこと'
  example: "Let's go for a walk along the river."
  exampleTranslation: '川沿いへ散歩に行きましょう。'
- id: word-bucket
  headword: 'bucket'
  meaning: 'バケツ'
  example: 'Fill this bucket with water, please.'
  exampleTranslation: 'このバケツに水をいっぱい入れてください。'
- id: word-mind
  headword: 'mind'
  meaning: '心、考え'
  example: 'I changed my mind and stayed home.'
  exampleTranslation: '私は考えを変えて家にいました。'
- id: word-office
  headword: 'office'
  meaning: '事務所、会社'
  example: 'Our office is on the third floor.'
  exampleTranslation: '私たちの事務所は3階にあります。'
- id: word-light
  headword: 'light'
  meaning: '光、明かり'
  example: 'Turn off the lights when you leave.'
  exampleTranslation: '出るときは明かりを消してください。'
- id: word-answer
  headword: 'answer'
  meaning: '答え、返事'
  example: 'Nobody knew the answer to the question.'
  exampleTranslation: 'だれもその質問の答えを知りませんでした。'
- id: word-letter
  headword: 'letter'
  meaning: '手紙、文字'
  example: 'She wrote a letter to her host family.'
  exampleTranslation: '彼女はホストファミリーに手紙を書きました。'
- id: word-language
  headword: 'language'
  meaning: '言語、言葉'
  example: 'How many languages can you speak?'
  exampleTranslation: 'あなたはいくつの言語を話せますか。'
- id: word-subject
  headword: 'subject'
  meaning: '教科、話題、件名'
  example: 'Science is my favorite subject at school.'
  exampleTranslation: '理科は学校でいちばん好きな教科です。'
- id: word-class
  headword: 'class'
  meaning: '授業、クラス'
  example: 'Our first class starts at nine.'
  exampleTranslation: '最初の授業は9時に始まります。'
- id: word-town
  headword: 'town'
  meaning: '町'
  example: 'I grew up in a small town.'
  exampleTranslation: '私は小さな町で育ちました。'
- id: word-yogurt
  headword: 'yogurt'
  meaning: 'ヨーグルト'
  example: 'I eat yogurt with honey for breakfast.'
  exampleTranslation: '私は朝食にはちみつをかけたヨーグルトを食べます。'
- id: word-half
  headword: 'half'
  meaning: '半分'
  example: 'Ben gave me half of his sandwich.'
  exampleTranslation: 'ベンはサンドイッチの半分を私にくれました。'
- id: word-minute
  headword: 'minute'
  meaning: '（時間の）分'
  example: 'Boil the eggs for ten minutes.'
  exampleTranslation: '卵を10分間ゆでてください。'
- id: word-food
  headword: 'food'
  meaning: '食べ物、料理'
  example: "Don't give food to the animals."
  exampleTranslation: '動物に食べ物を与えないでください。'
- id: word-future
  headword: 'future'
  meaning: '将来、未来'
  example: 'What do you want to be in the future?'
  exampleTranslation: 'あなたは将来、何になりたいですか。'
- id: word-december
  headword: 'December'
  meaning: '12月'
  example: 'The streets are full of lights in December.'
  exampleTranslation: '12月には通りがイルミネーションでいっぱいになります。'
- id: word-top
  headword: 'top'
  meaning: '頂上、いちばん上'
  example: 'We finally reached the top of the mountain.'
  exampleTranslation: '私たちはついに山の頂上に着きました。'
- id: word-color
  headword: 'color'
  meaning: '色'
  example: 'Does this shirt come in other colors?'
  exampleTranslation: 'このシャツにはほかの色もありますか。'
- id: word-note
  headword: 'note'
  meaning: 'メモ、短い手紙'
  example: 'Mom left a note on the table.'
  exampleTranslation: 'お母さんはテーブルの上にメモを残しました。'
- id: word-history
  headword: 'history'
  meaning: '歴史'
  example: 'Nara has a very long history.'
  exampleTranslation: '奈良にはとても長い歴史があります。'
- id: word-type
  headword: 'type'
  meaning: '型、種類'
  example: 'Which type of room would you like?'
  exampleTranslation: 'どの種類のお部屋がよろしいですか。'
