- id: word-highway
  headword: 'highway'
  meaning: '幹線道路、主要道路'
  example: 'This highway connects the two cities.'
  exampleTranslation: 'この幹線道路は2つの都市を結んでいます。'
- id: word-manner
  headword: 'manner'
  meaning: '方法、態度、（複数形で）行儀'
  example: "It's bad manners to point at people."
  exampleTranslation: '人を指さすのは行儀が悪いことです。'
- id: word-square
  headword: 'square'
  meaning: '正方形、広場'
  example: 'Cut the paper into four squares.'
  exampleTranslation: '紙を4つの正方形に切ってください。'
- id: word-citizen
  headword: 'citizen'
  meaning: '市民、国民'
  example: "Many citizens are against the city's plan."
  exampleTranslation: '多くの市民が市の計画に反対しています。'
- id: word-temperature
  headword: 'temperature'
  meaning: '温度、気温、体温'
  example: 'The temperature dropped below zero last night.'
  exampleTranslation: '昨夜は気温が0度を下回りました。'
- id: word-scenery
  headword: 'scenery'
  meaning: '景色、風景'
  example: 'We enjoyed the scenery from the train window.'
  exampleTranslation: '私たちは電車の窓から景色を楽しみました。'
- id: word-load
  headword: 'load'
  meaning: '積み荷、負担'
  example: 'The truck was carrying a heavy load.'
  exampleTranslation: 'そのトラックは重い積み荷を運んでいました。'
- id: word-receipt
  headword: 'receipt'
  meaning: '領収書、レシート'
  example: 'You need the receipt to return this item.'
  exampleTranslation: 'この品物を返品するにはレシートが必要です。'
- id: word-wood
  headword: 'wood'
  meaning: '木材、（複数形で）森'
  example: 'Many Japanese houses are built of wood.'
  exampleTranslation: '日本の家の多くは木材で建てられています。'
- id: word-anniversary
  headword: 'anniversary'
  meaning: '記念日、〜周年'
  example: "Today is my parents' wedding anniversary."
  exampleTranslation: '今日は両親の結婚記念日です。'
- id: word-tear
  headword: 'tear'
  meaning: '涙'
  example: 'Her eyes were filled with tears.'
  exampleTranslation: '彼女の目は涙でいっぱいでした。'
- id: word-fee
  headword: 'fee'
  meaning: '料金、会費'
  example: 'The entrance fee is five hundred yen.'
  exampleTranslation: '入場料金は500円です。'
- id: word-tourist
  headword: 'tourist'
  meaning: '観光客'
  example: 'Kamakura attracts tourists from many countries.'
  exampleTranslation: '鎌倉は多くの国から観光客を引きつけています。'
- id: word-lawyer
  headword: 'lawyer'
  meaning: '弁護士'
  example: 'You should ask a lawyer before signing it.'
  exampleTranslation: 'それに署名する前に弁護士に相談したほうがいいですよ。'
- id: word-ankle
  headword: 'ankle'
  meaning: '足首'
  example: 'I twisted my ankle during the game.'
  exampleTranslation: '試合中に足首をひねりました。'
- id: word-description
  headword: 'description'
  meaning: '説明、描写'
  example: 'Read the product description before you order.'
  exampleTranslation: '注文する前に商品の説明を読んでください。'
- id: word-kilogram
  headword: 'kilogram'
  meaning: 'キログラム'
  example: 'This bag of rice weighs five kilograms.'
  exampleTranslation: 'この米の袋は重さが5キログラムあります。'
- id: word-error
  headword: 'error'
  meaning: '誤り、エラー'
  example: 'There are a few spelling errors here.'
  exampleTranslation: 'ここにつづりの誤りがいくつかあります。'
- id: word-frame
  headword: 'frame'
  meaning: '枠、額縁'
  example: 'He put the photo in a wooden frame.'
  exampleTranslation: '彼はその写真を木の額縁に入れました。'
- id: word-tie
  headword: 'tie'
  meaning: 'ネクタイ、つながり、同点'
  example: 'Dad wears a tie to work.'
  exampleTranslation: 'お父さんはネクタイをして仕事に行きます。'
- id: word-breeze
  headword: 'breeze'
  meaning: 'そよ風'
  example: 'A cool breeze came through the open window.'
  exampleTranslation: '開いた窓から涼しいそよ風が入ってきました。'
- id: word-root
  headword: 'root'
  meaning: '根、根源'
  example: 'Trees take in water through their roots.'
  exampleTranslation: '木は根から水を吸収します。'
- id: word-pan
  headword: 'pan'
  meaning: '平なべ、フライパン'
  example: 'Fry the onions in a large pan.'
  exampleTranslation: '大きなフライパンでタマネギをいためてください。'
- id: word-brand
  headword: 'brand'
  meaning: '銘柄、ブランド'
  example: 'Which brand of shampoo do you use?'
  exampleTranslation: 'どのブランドのシャンプーを使っていますか。'
- id: word-thief
  headword: 'thief'
  meaning: '泥棒'
  example: 'A thief stole her bag on the train.'
  exampleTranslation: '泥棒が電車の中で彼女のかばんを盗みました。'
- id: word-rent
  headword: 'rent'
  meaning: '家賃、使用料'
  example: 'The rent for this apartment is too high.'
  exampleTranslation: 'このアパートの家賃は高すぎます。'
- id: word-appearance
  headword: 'appearance'
  meaning: '外見、出現'
  example: "Don't judge people by their appearance."
  exampleTranslation: '人を外見で判断してはいけません。'
- id: word-occupation
  headword: 'occupation'
  meaning: '職業'
  example: 'Please write your name, age, and occupation.'
  exampleTranslation: 'お名前、年齢、ご職業をお書きください。'
- id: word-glove
  headword: 'glove'
  meaning: '手袋、グローブ'
  example: 'My hands are cold without gloves.'
  exampleTranslation: '手袋がないと手が冷たいです。'
- id: word-hiking
  headword: 'hiking'
  meaning: 'ハイキング'
  example: 'These boots are good for hiking.'
  exampleTranslation: 'このブーツはハイキングに向いています。'
- id: word-leisure
  headword: 'leisure'
  meaning: '余暇、自由な時間'
  example: 'People today have more time for leisure.'
  exampleTranslation: '現代の人々には余暇に使える時間がより多くあります。'
- id: word-instrument
  headword: 'instrument'
  meaning: '楽器、器具'
  example: 'Can you play any musical instruments?'
  exampleTranslation: '何か楽器を演奏できますか。'
- id: word-row
  headword: 'row'
  meaning: '列、並び'
  example: 'Our seats are in the front row.'
  exampleTranslation: '私たちの席はいちばん前の列です。'
- id: word-youth
  headword: 'youth'
  meaning: '若いころ、若者'
  example: 'Grandpa traveled a lot in his youth.'
  exampleTranslation: 'おじいちゃんは若いころによく旅をしました。'
- id: word-police-station
  headword: 'police station'
  meaning: '警察署'
  example: 'I took the lost wallet to the police station.'
  exampleTranslation: '私は落とし物の財布を警察署に届けました。'
- id: word-mall
  headword: 'mall'
  meaning: 'ショッピングモール'
  example: 'The new mall has over a hundred stores.'
  exampleTranslation: '新しいショッピングモールには100を超える店があります。'
- id: word-journey
  headword: 'journey'
  meaning: '旅、旅行'
  example: 'Their journey across Asia took a year.'
  exampleTranslation: 'アジアを横断する彼らの旅には1年かかりました。'
- id: word-honor
  headword: 'honor'
  meaning: '名誉、光栄'
  example: "It's a great honor to meet you."
  exampleTranslation: 'お会いできて大変光栄です。'
- id: word-ancestor
  headword: 'ancestor'
  meaning: '祖先、先祖'
  example: 'Her ancestors came from Italy long ago.'
  exampleTranslation: '彼女の先祖はずっと昔にイタリアから来ました。'
- id: word-explanation
  headword: 'explanation'
  meaning: '説明'
  example: 'Your explanation was easy to understand.'
  exampleTranslation: 'あなたの説明はわかりやすかったです。'
- id: word-painter
  headword: 'painter'
  meaning: '画家、塗装工'
  example: 'Picasso was a painter born in Spain.'
  exampleTranslation: 'ピカソはスペイン生まれの画家でした。'
- id: word-stomachache
  headword: 'stomachache'
  meaning: '腹痛、胃痛'
  example: 'I ate too much and got a stomachache.'
  exampleTranslation: '食べすぎて腹痛を起こしました。'
- id: word-personality
  headword: 'personality'
  meaning: '性格、個性'
  example: 'The twins have very different personalities.'
  exampleTranslation: 'その双子は性格がずいぶん違います。'
- id: word-tip
  headword: 'tip'
  meaning: 'こつ、チップ、先端'
  example: 'Here are some tips for sleeping well.'
  exampleTranslation: 'よく眠るためのこつをいくつか紹介します。'
- id: word-drugstore
  headword: 'drugstore'
  meaning: 'ドラッグストア、薬局'
  example: 'You can buy cold medicine at the drugstore.'
  exampleTranslation: 'かぜ薬はドラッグストアで買えます。'
- id: word-beginner
  headword: 'beginner'
  meaning: '初心者'
  example: 'This ski lesson is for beginners.'
  exampleTranslation: 'このスキーのレッスンは初心者向けです。'
- id: word-intelligence
  headword: 'intelligence'
  meaning: '知能、知性'
  example: 'Crows are known for their high intelligence.'
  exampleTranslation: 'カラスは高い知能で知られています。'
- id: word-guard
  headword: 'guard'
  meaning: '警備員、見張り'
  example: 'A guard checked our bags at the entrance.'
  exampleTranslation: '警備員が入り口で私たちのかばんを調べました。'
- id: word-photographer
  headword: 'photographer'
  meaning: '写真家、カメラマン'
  example: 'The photographer waited hours for the perfect shot.'
  exampleTranslation: 'その写真家は最高の1枚を撮るために何時間も待ちました。'
- id: word-wheelchair
  headword: 'wheelchair'
  meaning: '車いす'
  example: 'This entrance is wide enough for wheelchairs.'
  exampleTranslation: 'この入り口は車いすが通れるだけの幅があります。'
- id: word-complaint
  headword: 'complaint'
  meaning: '苦情、不平'
  example: 'The hotel received complaints about the noise.'
  exampleTranslation: 'そのホテルは騒音についての苦情を受けました。'
- id: word-passenger
  headword: 'passenger'
  meaning: '乗客'
  example: 'All passengers must fasten their seat belts.'
  exampleTranslation: '乗客は全員シートベルトを締めなければなりません。'
- id: word-sunlight
  headword: 'sunlight'
  meaning: '日光'
  example: 'Most plants need sunlight to grow.'
  exampleTranslation: 'ほとんどの植物は育つのに日光を必要とします。'
- id: word-plate
  headword: 'plate'
  meaning: '皿、取り皿'
  example: 'Put the sandwiches on a large plate.'
  exampleTranslation: 'サンドイッチを大きな皿にのせてください。'
- id: word-bay
  headword: 'bay'
  meaning: '湾、入り江'
  example: 'Many small boats are sailing in the bay.'
  exampleTranslation: 'たくさんの小舟が湾を進んでいます。'
- id: word-joke
  headword: 'joke'
  meaning: '冗談'
  example: "Nobody laughed at my father's joke."
  exampleTranslation: '父の冗談にはだれも笑いませんでした。'
- id: word-coast
  headword: 'coast'
  meaning: '海岸、沿岸'
  example: 'We drove along the coast all day.'
  exampleTranslation: '私たちは一日中、海岸沿いをドライブしました。'
- id: word-campus
  headword: 'campus'
  meaning: '（大学などの）構内、キャンパス'
  example: 'A student showed us around the campus.'
  exampleTranslation: '学生が私たちにキャンパスを案内してくれました。'
- id: word-chart
  headword: 'chart'
  meaning: '図表、グラフ'
  example: 'This chart shows how students spend their time.'
  exampleTranslation: 'この図表は生徒の時間の使い方を示しています。'
- id: word-lifestyle
  headword: 'lifestyle'
  meaning: '生活様式、暮らし方'
  example: 'They enjoy a simple lifestyle in the mountains.'
  exampleTranslation: '彼らは山での質素な暮らし方を楽しんでいます。'
- id: word-barbecue
  headword: 'barbecue'
  meaning: 'バーベキュー'
  example: 'We had a barbecue by the river.'
  exampleTranslation: '私たちは川のそばでバーベキューをしました。'
- id: word-flour
  headword: 'flour'
  meaning: '小麦粉'
  example: 'You need flour and eggs to make pancakes.'
  exampleTranslation: 'パンケーキを作るには小麦粉と卵が必要です。'
- id: word-talent
  headword: 'talent'
  meaning: '才能'
  example: 'Yui has a talent for drawing.'
  exampleTranslation: 'ユイには絵の才能があります。'
- id: word-pilot
  headword: 'pilot'
  meaning: 'パイロット、操縦士'
  example: 'The pilot landed the plane safely.'
  exampleTranslation: 'パイロットは飛行機を無事に着陸させました。'
- id: word-invention
  headword: 'invention'
  meaning: '発明、発明品'
  example: 'The invention of paper changed the world.'
  exampleTranslation: '紙の発明は世界を変えました。'
- id: word-exhibition
  headword: 'exhibition'
  meaning: '展覧会、展示'
  example: 'The photo exhibition runs until next Sunday.'
  exampleTranslation: 'その写真の展覧会は次の日曜日まで開かれています。'
- id: word-childhood
  headword: 'childhood'
  meaning: '子ども時代'
  example: 'She spent her childhood in India.'
  exampleTranslation: '彼女は子ども時代をインドで過ごしました。'
- id: word-seed
  headword: 'seed'
  meaning: '種'
  example: 'We planted sunflower seeds in April.'
  exampleTranslation: '私たちは4月にヒマワリの種をまきました。'
- id: word-liter
  headword: 'liter'
  meaning: 'リットル'
  example: 'He drinks two liters of water a day.'
  exampleTranslation: '彼は1日に2リットルの水を飲みます。'
- id: word-raincoat
  headword: 'raincoat'
  meaning: 'レインコート'
  example: 'A raincoat will keep you dry on your bike.'
  exampleTranslation: 'レインコートを着れば自転車に乗ってもぬれません。'
- id: word-metal
  headword: 'metal'
  meaning: '金属'
  example: "Don't put metal in the microwave."
  exampleTranslation: '電子レンジに金属を入れてはいけません。'
- id: word-clue
  headword: 'clue'
  meaning: '手がかり、ヒント'
  example: 'The police are searching the room for clues.'
  exampleTranslation: '警察は手がかりを求めて部屋を調べています。'
- id: word-appointment
  headword: 'appointment'
  meaning: '（診察などの）予約、会う約束'
  example: 'I have an appointment with the dentist at four.'
  exampleTranslation: '4時に歯医者の予約があります。'
- id: word-drawing
  headword: 'drawing'
  meaning: '（鉛筆やペンでかいた）絵、図面'
  example: 'Emi showed me a drawing of her cat.'
  exampleTranslation: 'エミは自分の猫をかいた絵を見せてくれました。'
- id: word-diet
  headword: 'diet'
  meaning: '食生活、ダイエット'
  example: 'A healthy diet includes plenty of vegetables.'
  exampleTranslation: '健康的な食生活にはたっぷりの野菜が含まれます。'
- id: word-timetable
  headword: 'timetable'
  meaning: '時刻表、時間割'
  example: 'Check the timetable for the next bus.'
  exampleTranslation: '時刻表で次のバスを調べてください。'
- id: word-boss
  headword: 'boss'
  meaning: '上司'
  example: 'I asked my boss for a day off.'
  exampleTranslation: '私は上司に1日休みをくださいと頼みました。'
- id: word-passage
  headword: 'passage'
  meaning: '（文章の）一節、通路'
  example: 'The teacher read a passage from the novel.'
  exampleTranslation: '先生はその小説の一節を読みました。'
- id: word-repair
  headword: 'repair'
  meaning: '修理'
  example: 'The bridge is closed for repairs.'
  exampleTranslation: 'その橋は修理のため通行止めです。'
- id: word-bargain
  headword: 'bargain'
  meaning: 'お買い得品、掘り出し物'
  example: 'At ten dollars, this jacket was a bargain.'
  exampleTranslation: '10ドルだったので、この上着はお買い得品でした。'
- id: word-emergency
  headword: 'emergency'
  meaning: '緊急事態、非常時'
  example: 'Use these stairs in an emergency.'
  exampleTranslation: '非常時にはこの階段を使ってください。'
- id: word-winner
  headword: 'winner'
  meaning: '勝者、優勝者'
  example: 'The winner will get a trip to Hawaii.'
  exampleTranslation: '優勝者にはハワイ旅行が贈られます。'
- id: word-scarf
  headword: 'scarf'
  meaning: 'マフラー、スカーフ'
  example: 'She wrapped a warm scarf around her neck.'
  exampleTranslation: '彼女は首に暖かいマフラーを巻きました。'
- id: word-excuse
  headword: 'excuse'
  meaning: '言い訳'
  example: 'Stop making excuses and start working.'
  exampleTranslation: '言い訳をするのはやめて、仕事を始めなさい。'
- id: word-beauty
  headword: 'beauty'
  meaning: '美しさ、美'
  example: 'We were moved by the beauty of the sunset.'
  exampleTranslation: '私たちは夕日の美しさに感動しました。'
- id: word-advertisement
  headword: 'advertisement'
  meaning: '広告'
  example: 'I saw an advertisement for a part-time job.'
  exampleTranslation: '私はアルバイトの広告を見ました。'
- id: word-silence
  headword: 'silence'
  meaning: '沈黙、静けさ'
  example: 'After a long silence, he began to speak.'
  exampleTranslation: '長い沈黙のあと、彼は話し始めました。'
- id: word-elevator
  headword: 'elevator'
  meaning: 'エレベーター'
  example: 'Take the elevator to the tenth floor.'
  exampleTranslation: 'エレベーターで10階まで行ってください。'
- id: word-landscape
  headword: 'landscape'
  meaning: '風景、景色'
  example: 'Snow changed the whole landscape overnight.'
  exampleTranslation: '雪がひと晩で風景をすっかり変えました。'
- id: word-fault
  headword: 'fault'
  meaning: '（過失の）責任、欠点'
  example: "Don't worry, it's not your fault."
  exampleTranslation: '心配しないで、あなたの責任ではありません。'
- id: word-storm
  headword: 'storm'
  meaning: '嵐'
  example: 'Several trees fell down in the storm.'
  exampleTranslation: '嵐で木が何本か倒れました。'
- id: word-pronunciation
  headword: 'pronunciation'
  meaning: '発音'
  example: 'Singing English songs improved my pronunciation.'
  exampleTranslation: '英語の歌を歌うことで私の発音はよくなりました。'
- id: word-roof
  headword: 'roof'
  meaning: '屋根'
  example: 'Dad is clearing snow off the roof.'
  exampleTranslation: 'お父さんは屋根の雪下ろしをしています。'
- id: word-treasure
  headword: 'treasure'
  meaning: '宝物、財宝'
  example: 'This old letter is my greatest treasure.'
  exampleTranslation: 'この古い手紙は私のいちばんの宝物です。'
- id: word-astronaut
  headword: 'astronaut'
  meaning: '宇宙飛行士'
  example: 'The astronauts spent six months in space.'
  exampleTranslation: '宇宙飛行士たちは宇宙で6か月過ごしました。'
- id: word-silver
  headword: 'silver'
  meaning: '銀'
  example: 'These old spoons are made of silver.'
  exampleTranslation: 'これらの古いスプーンは銀でできています。'
- id: word-entertainment
  headword: 'entertainment'
  meaning: '娯楽'
  example: 'Radio was once the main form of entertainment.'
  exampleTranslation: 'かつてはラジオが主な娯楽でした。'
- id: word-cafeteria
  headword: 'cafeteria'
  meaning: '食堂、カフェテリア'
  example: 'Lunch at the school cafeteria is cheap.'
  exampleTranslation: '学校の食堂の昼食は安いです。'
- id: word-uniform
  headword: 'uniform'
  meaning: '制服、ユニフォーム'
  example: 'Do you have to wear a uniform at work?'
  exampleTranslation: '職場では制服を着なければなりませんか。'
- id: word-gate
  headword: 'gate'
  meaning: '門、搭乗口'
  example: "I'll wait for you at the school gate."
  exampleTranslation: '学校の門の所であなたを待っています。'
