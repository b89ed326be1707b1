- id: word-mood
  headword: 'mood'
  meaning: '気分、機嫌'
  example: 'Mom is in a good mood today.'
  exampleTranslation: 'お母さんは今日、機嫌がいいです。'
- id: word-medal
  headword: 'medal'
  meaning: 'メダル'
  example: 'He won a gold medal in judo.'
  exampleTranslation: '彼は柔道で金メダルを取りました。'
- id: word-weekday
  headword: 'weekday'
  meaning: '平日'
  example: 'The zoo is less crowded on weekdays.'
  exampleTranslation: '平日は動物園がそれほど混んでいません。'
- id: word-wedding
  headword: 'wedding'
  meaning: '結婚式'
  example: "I was invited to my cousin's wedding."
  exampleTranslation: '私はいとこの結婚式に招待されました。'
- id: word-insect
  headword: 'insect'
  meaning: '昆虫'
  example: 'Ants and other insects have six legs.'
  exampleTranslation: 'アリなどの昆虫には脚が6本あります。'
- id: word-string
  headword: 'string'
  meaning: 'ひも、（楽器の）弦'
  example: 'Tie the old newspapers together with string.'
  exampleTranslation: '古新聞をひもでまとめてしばってください。'
- id: word-steak
  headword: 'steak'
  meaning: 'ステーキ'
  example: 'How would you like your steak?'
  exampleTranslation: 'ステーキの焼き加減はいかがなさいますか。'
- id: word-feather
  headword: 'feather'
  meaning: '羽、羽毛'
  example: 'That bird has bright green feathers.'
  exampleTranslation: 'あの鳥は鮮やかな緑色の羽をしています。'
- id: word-inspiration
  headword: 'inspiration'
  meaning: 'ひらめき、着想'
  example: 'The artist gets her inspiration from nature.'
  exampleTranslation: 'その芸術家は自然から着想を得ています。'
- id: word-thunderstorm
  headword: 'thunderstorm'
  meaning: '雷雨'
  example: 'Stay indoors until the thunderstorm passes.'
  exampleTranslation: '雷雨が過ぎるまで屋内にいてください。'
- id: word-hero
  headword: 'hero'
  meaning: '英雄、主人公'
  example: 'The brave firefighter became a local hero.'
  exampleTranslation: 'その勇敢な消防士は地元の英雄になりました。'
- id: word-meter
  headword: 'meter'
  meaning: 'メートル'
  example: 'This pool is twenty-five meters long.'
  exampleTranslation: 'このプールは長さが25メートルあります。'
- id: word-fisherman
  headword: 'fisherman'
  meaning: '漁師、釣り人'
  example: 'The fisherman pulled his net into the boat.'
  exampleTranslation: '漁師は網を船に引き上げました。'
- id: word-traveler
  headword: 'traveler'
  meaning: '旅行者、旅人'
  example: 'This cheap hotel is popular with young travelers.'
  exampleTranslation: 'この安いホテルは若い旅行者に人気があります。'
- id: word-essay
  headword: 'essay'
  meaning: '作文、小論文、随筆'
  example: 'Write a short essay about your dream.'
  exampleTranslation: 'あなたの夢について短い作文を書きなさい。'
- id: word-pollution
  headword: 'pollution'
  meaning: '汚染、公害'
  example: 'Air pollution is serious in some big cities.'
  exampleTranslation: '一部の大都市では大気汚染が深刻です。'
- id: word-kilometer
  headword: 'kilometer'
  meaning: 'キロメートル'
  example: 'The lake is three kilometers from here.'
  exampleTranslation: '湖はここから3キロメートルの所にあります。'
- id: word-furniture
  headword: 'furniture'
  meaning: '家具'
  example: 'We bought a bed and other furniture.'
  exampleTranslation: '私たちはベッドなどの家具を買いました。'
- id: word-symbol
  headword: 'symbol'
  meaning: '象徴、記号'
  example: 'The dove is a symbol of peace.'
  exampleTranslation: 'ハトは平和の象徴です。'
- id: word-apartment
  headword: 'apartment'
  meaning: 'アパート、マンションの1室'
  example: 'He rents an apartment near his college.'
  exampleTranslation: '彼は大学の近くにアパートを借りています。'
- id: word-wealth
  headword: 'wealth'
  meaning: '富、財産'
  example: 'He used his wealth to build schools.'
  exampleTranslation: '彼は自分の財産を使って学校を建てました。'
- id: word-convenience
  headword: 'convenience'
  meaning: '便利さ、都合'
  example: 'Many people like the convenience of online shopping.'
  exampleTranslation: '多くの人がネットでの買い物の便利さを気に入っています。'
- id: word-mirror
  headword: 'mirror'
  meaning: '鏡'
  example: 'She checked her hair in the mirror.'
  exampleTranslation: '彼女は鏡で髪を確かめました。'
- id: word-harvest
  headword: 'harvest'
  meaning: '収穫'
  example: 'Farmers are busy during the rice harvest.'
  exampleTranslation: '米の収穫の時期、農家は忙しいです。'
- id: word-grocery-store
  headword: 'grocery store'
  meaning: '食料品店'
  example: 'Can you get some eggs at the grocery store?'
  exampleTranslation: '食料品店で卵を買ってきてくれますか。'
- id: word-racket
  headword: 'racket'
  meaning: 'ラケット'
  example: "I borrowed my sister's tennis racket."
  exampleTranslation: '私は姉のテニスラケットを借りました。'
- id: word-planet
  headword: 'planet'
  meaning: '惑星'
  example: 'Eight planets move around the sun.'
  exampleTranslation: '8つの惑星が太陽の周りを回っています。'
- id: word-washing-machine
  headword: 'washing machine'
  meaning: '洗濯機'
  example: 'Put your dirty clothes in the washing machine.'
  exampleTranslation: '汚れた服は洗濯機に入れなさい。'
- id: word-entrance
  headword: 'entrance'
  meaning: '入り口、入場、入学'
  example: 'Show your ticket at the entrance.'
  exampleTranslation: '入り口でチケットを見せてください。'
- id: word-independence
  headword: 'independence'
  meaning: '独立、自立'
  example: 'India gained independence from Britain in 1947.'
  exampleTranslation: 'インドは1947年にイギリスからの独立を果たしました。'
- id: word-shadow
  headword: 'shadow'
  meaning: '影'
  example: 'Our shadows grow longer in the evening.'
  exampleTranslation: '夕方には私たちの影が長くなります。'
- id: word-bookshelf
  headword: 'bookshelf'
  meaning: '本棚'
  example: 'Return the dictionary to the bookshelf.'
  exampleTranslation: '辞書を本棚に戻しなさい。'
- id: word-alarm
  headword: 'alarm'
  meaning: '警報、目覚まし時計'
  example: 'Everyone ran outside when the fire alarm rang.'
  exampleTranslation: '火災警報が鳴ると、みんな外へ走り出ました。'
- id: word-snack
  headword: 'snack'
  meaning: '軽食、おやつ'
  example: "We had a snack at three o'clock."
  exampleTranslation: '私たちは3時におやつを食べました。'
- id: word-flood
  headword: 'flood'
  meaning: '洪水'
  example: 'The flood washed away the old bridge.'
  exampleTranslation: '洪水で古い橋が流されました。'
- id: word-meaning
  headword: 'meaning'
  meaning: '意味'
  example: 'This word has two different meanings.'
  exampleTranslation: 'この単語には2つの異なる意味があります。'
- id: word-desert
  headword: 'desert'
  meaning: '砂漠'
  example: 'Very little rain falls in the desert.'
  exampleTranslation: '砂漠では雨がほとんど降りません。'
- id: word-wool
  headword: 'wool'
  meaning: '羊毛、ウール'
  example: 'Wool shrinks if you wash it in hot water.'
  exampleTranslation: 'ウールはお湯で洗うと縮みます。'
- id: word-lip
  headword: 'lip'
  meaning: '唇'
  example: 'My lips get dry in winter.'
  exampleTranslation: '冬には唇が乾燥します。'
- id: word-summary
  headword: 'summary'
  meaning: '要約、まとめ'
  example: 'Give a short summary of the story.'
  exampleTranslation: 'その物語の短い要約を述べなさい。'
- id: word-rope
  headword: 'rope'
  meaning: 'ロープ、縄'
  example: 'They tied the boat with a rope.'
  exampleTranslation: '彼らはボートをロープでつなぎました。'
- id: word-prediction
  headword: 'prediction'
  meaning: '予測、予言'
  example: 'His prediction about the game was right.'
  exampleTranslation: 'その試合についての彼の予測は当たりました。'
- id: word-impact
  headword: 'impact'
  meaning: '影響、衝撃'
  example: 'Plastic has a serious impact on sea life.'
  exampleTranslation: 'プラスチックは海の生き物に深刻な影響を与えます。'
- id: word-guidebook
  headword: 'guidebook'
  meaning: 'ガイドブック、旅行案内書'
  example: 'My guidebook recommends this noodle shop.'
  exampleTranslation: '私のガイドブックはこのめん料理の店をすすめています。'
- id: word-teenager
  headword: 'teenager'
  meaning: '10代の若者'
  example: 'This app is popular among teenagers.'
  exampleTranslation: 'このアプリは10代の若者の間で人気があります。'
- id: word-sauce
  headword: 'sauce'
  meaning: 'ソース'
  example: 'Pour the sauce over the meat.'
  exampleTranslation: '肉にソースをかけてください。'
- id: word-toothache
  headword: 'toothache'
  meaning: '歯痛'
  example: 'A bad toothache kept me awake all night.'
  exampleTranslation: 'ひどい歯痛でひと晩中眠れませんでした。'
- id: word-rhythm
  headword: 'rhythm'
  meaning: 'リズム'
  example: 'Clap your hands to the rhythm.'
  exampleTranslation: 'リズムに合わせて手をたたいてください。'
- id: word-custom
  headword: 'custom'
  meaning: '慣習、風習'
  example: 'Bowing is a common custom in Japan.'
  exampleTranslation: 'おじぎは日本で一般的な慣習です。'
- id: word-police-officer
  headword: 'police officer'
  meaning: '警察官'
  example: 'A police officer showed us the way.'
  exampleTranslation: '警察官が私たちに道を教えてくれました。'
- id: word-permission
  headword: 'permission'
  meaning: '許可'
  example: 'You need permission to use this room.'
  exampleTranslation: 'この部屋を使うには許可が必要です。'
- id: word-valley
  headword: 'valley'
  meaning: '谷、渓谷'
  example: 'A small river flows through the valley.'
  exampleTranslation: '小さな川が谷を流れています。'
- id: word-architecture
  headword: 'architecture'
  meaning: '建築、建築様式'
  example: "Visitors admire the city's modern architecture."
  exampleTranslation: '観光客はその都市の現代建築に感心します。'
- id: word-semester
  headword: 'semester'
  meaning: '（2学期制の）学期'
  example: "I'm taking five classes this semester."
  exampleTranslation: '今学期は5つの授業を取っています。'
- id: word-grandchild
  headword: 'grandchild'
  meaning: '孫'
  example: 'Their first grandchild was born in May.'
  exampleTranslation: '彼らの初めての孫は5月に生まれました。'
- id: word-mushroom
  headword: 'mushroom'
  meaning: 'キノコ'
  example: 'Some wild mushrooms are dangerous to eat.'
  exampleTranslation: '野生のキノコには食べると危険なものもあります。'
- id: word-dust
  headword: 'dust'
  meaning: 'ほこり、ちり'
  example: 'The old piano was covered in dust.'
  exampleTranslation: 'その古いピアノはほこりをかぶっていました。'
- id: word-salt
  headword: 'salt'
  meaning: '塩'
  example: 'Could you pass me the salt?'
  exampleTranslation: '塩を取っていただけますか。'
- id: word-gallery
  headword: 'gallery'
  meaning: '画廊、美術館'
  example: 'This gallery shows paintings by young artists.'
  exampleTranslation: 'この画廊は若い芸術家の絵を展示しています。'
- id: word-brake
  headword: 'brake'
  meaning: 'ブレーキ'
  example: 'Check the brakes before you ride downhill.'
  exampleTranslation: '自転車で坂を下る前にブレーキを点検しなさい。'
- id: word-chest
  headword: 'chest'
  meaning: '胸'
  example: 'He felt a sudden pain in his chest.'
  exampleTranslation: '彼は胸に突然の痛みを感じました。'
- id: word-celebration
  headword: 'celebration'
  meaning: '祝い、祝賀会'
  example: 'We had a small celebration for her birthday.'
  exampleTranslation: '私たちは彼女の誕生日にささやかなお祝いをしました。'
- id: word-palace
  headword: 'palace'
  meaning: '宮殿'
  example: 'The king lived in a huge palace.'
  exampleTranslation: '王は巨大な宮殿に住んでいました。'
- id: word-wallet
  headword: 'wallet'
  meaning: '財布'
  example: 'I only have five dollars in my wallet.'
  exampleTranslation: '財布には5ドルしか入っていません。'
- id: word-friendship
  headword: 'friendship'
  meaning: '友情、友好'
  example: 'Their friendship has lasted for thirty years.'
  exampleTranslation: '彼らの友情は30年続いています。'
- id: word-diary
  headword: 'diary'
  meaning: '日記'
  example: 'Rina keeps a diary in English.'
  exampleTranslation: 'リナは英語で日記をつけています。'
- id: word-thought
  headword: 'thought'
  meaning: '考え、思考'
  example: 'Please share your thoughts with the class.'
  exampleTranslation: 'あなたの考えをクラスのみんなに話してください。'
- id: word-imagination
  headword: 'imagination'
  meaning: '想像、想像力'
  example: 'Use your imagination to finish the story.'
  exampleTranslation: '想像力を働かせて物語を完成させなさい。'
- id: word-centimeter
  headword: 'centimeter'
  meaning: 'センチメートル'
  example: 'I grew five centimeters last year.'
  exampleTranslation: '私は去年、背が5センチメートル伸びました。'
- id: word-fare
  headword: 'fare'
  meaning: '運賃'
  example: 'How much is the bus fare?'
  exampleTranslation: 'バスの運賃はいくらですか。'
- id: word-joy
  headword: 'joy'
  meaning: '喜び'
  example: 'She jumped for joy at the news.'
  exampleTranslation: '彼女はその知らせを聞いて、喜びのあまり飛び上がりました。'
- id: word-jewelry
  headword: 'jewelry'
  meaning: '宝石類、アクセサリー'
  example: 'She keeps her jewelry in a wooden box.'
  exampleTranslation: '彼女は宝石類を木の箱にしまっています。'
- id: word-fortune
  headword: 'fortune'
  meaning: '財産、運'
  example: 'She made a fortune by selling her invention.'
  exampleTranslation: '彼女は自分の発明品を売って財産を築きました。'
- id: word-continent
  headword: 'continent'
  meaning: '大陸'
  example: 'Africa is a continent with over fifty countries.'
  exampleTranslation: 'アフリカは50を超える国がある大陸です。'
- id: word-creature
  headword: 'creature'
  meaning: '生き物'
  example: 'Strange creatures live in the deep sea.'
  exampleTranslation: '深海には不思議な生き物がすんでいます。'
- id: word-garage
  headword: 'garage'
  meaning: '車庫、ガレージ'
  example: 'Our garage has room for two cars.'
  exampleTranslation: 'うちの車庫には車が2台入ります。'
- id: word-chef
  headword: 'chef'
  meaning: '料理長、シェフ'
  example: 'Our chef uses only local vegetables.'
  exampleTranslation: '当店のシェフは地元の野菜だけを使います。'
- id: word-pride
  headword: 'pride'
  meaning: '誇り、自尊心'
  example: 'He takes pride in his work.'
  exampleTranslation: '彼は自分の仕事に誇りを持っています。'
- id: word-scissors
  headword: 'scissors'
  meaning: 'はさみ'
  example: "These scissors don't cut very well."
  exampleTranslation: 'このはさみはあまりよく切れません。'
- id: word-shell
  headword: 'shell'
  meaning: '貝殻、殻'
  example: 'I found a pink shell in the sand.'
  exampleTranslation: '私は砂の中にピンクの貝殻を見つけました。'
- id: word-magic
  headword: 'magic'
  meaning: '魔法、手品'
  example: 'The prince was turned into a frog by magic.'
  exampleTranslation: '王子は魔法でカエルに変えられました。'
- id: word-mystery
  headword: 'mystery'
  meaning: 'なぞ、推理小説'
  example: 'Why the ship disappeared is still a mystery.'
  exampleTranslation: 'その船がなぜ消えたのかは今もなぞです。'
- id: word-playground
  headword: 'playground'
  meaning: '遊び場、運動場'
  example: 'The playground has swings and a slide.'
  exampleTranslation: 'その遊び場にはブランコとすべり台があります。'
- id: word-runner
  headword: 'runner'
  meaning: '走者、ランナー'
  example: 'The first runner has crossed the finish line.'
  exampleTranslation: '先頭の走者がゴールラインを越えました。'
- id: word-trick
  headword: 'trick'
  meaning: '芸、手品、いたずら'
  example: 'I taught my dog a new trick.'
  exampleTranslation: '私は犬に新しい芸を教えました。'
- id: word-paragraph
  headword: 'paragraph'
  meaning: '段落'
  example: 'The answer is in the second paragraph.'
  exampleTranslation: '答えは2つ目の段落にあります。'
- id: word-stair
  headword: 'stair'
  meaning: '（複数形で）階段、（階段の）1段'
  example: "Don't run down the stairs, kids."
  exampleTranslation: 'みんな、階段を駆け下りてはいけません。'
- id: word-stomach
  headword: 'stomach'
  meaning: '胃、おなか'
  example: 'My stomach is full after that big lunch.'
  exampleTranslation: '昼食をたくさん食べたのでおなかがいっぱいです。'
- id: word-aisle
  headword: 'aisle'
  meaning: '（座席や棚の間の）通路'
  example: "Please don't leave your bags in the aisle."
  exampleTranslation: '通路にかばんを置いたままにしないでください。'
- id: word-championship
  headword: 'championship'
  meaning: '選手権、優勝'
  example: 'Our school won the national championship.'
  exampleTranslation: '私たちの学校は全国選手権で優勝しました。'
- id: word-training
  headword: 'training'
  meaning: '訓練、研修'
  example: 'New workers get two weeks of training.'
  exampleTranslation: '新しい従業員は2週間の研修を受けます。'
- id: word-stamp
  headword: 'stamp'
  meaning: '切手、スタンプ'
  example: 'How many stamps does this letter need?'
  exampleTranslation: 'この手紙には切手が何枚必要ですか。'
- id: word-battery
  headword: 'battery'
  meaning: '電池、バッテリー'
  example: 'This clock needs a new battery.'
  exampleTranslation: 'この時計には新しい電池が必要です。'
- id: word-envelope
  headword: 'envelope'
  meaning: '封筒'
  example: 'Write your address on the back of the envelope.'
  exampleTranslation: '封筒の裏にあなたの住所を書いてください。'
- id: word-department-store
  headword: 'department store'
  meaning: 'デパート、百貨店'
  example: 'She bought a coat at the department store.'
  exampleTranslation: '彼女はデパートでコートを買いました。'
- id: word-statue
  headword: 'statue'
  meaning: '像、彫像'
  example: 'A statue of a dog stands outside the station.'
  exampleTranslation: '駅の外に犬の像が立っています。'
- id: word-rumor
  headword: 'rumor'
  meaning: 'うわさ'
  example: 'The rumor spread quickly through the school.'
  exampleTranslation: 'そのうわさはすぐに学校中に広まりました。'
- id: word-printer
  headword: 'printer'
  meaning: 'プリンター、印刷機'
  example: 'The printer is out of paper again.'
  exampleTranslation: 'プリンターがまた紙切れです。'
- id: word-adventure
  headword: 'adventure'
  meaning: '冒険'
  example: "This book is about a boy's adventures at sea."
  exampleTranslation: 'この本は少年の海での冒険についての話です。'
- id: word-fence
  headword: 'fence'
  meaning: 'さく、フェンス'
  example: 'The ball flew over the fence.'
  exampleTranslation: 'ボールはフェンスを越えて飛んでいきました。'
