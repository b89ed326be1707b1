- id: english-story-reading-passage-01
  body: |-
    When Haruto was seventeen, he started working at a small bakery near his house. He chose the job because he was not good at talking with people. He thought he could stay in the kitchen and wash dishes all day. On his first morning, however, the owner, Mrs. Ono, asked him to stand at the counter. The woman who usually worked there had hurt her back.

    Haruto was very nervous. He spoke so quietly that customers often had to ask him to say things again. One day, an old man asked him, "Which bread has no eggs in it? My granddaughter gets sick if she eats them." Haruto did not know, and Mrs. Ono was out. The man waited for a while and then left without buying anything. Haruto could not forget his sad face.

    That evening, Haruto bought a small notebook. From the next day, he came to the shop thirty minutes early and asked Mrs. Ono how each kind of bread was made. He drew a picture of each one and wrote down everything that was in it. In three weeks, he had filled forty pages. He read them again and again before going to bed.

    About a month later, he saw the same old man walking past the shop. Before he had time to think, Haruto ran outside. "Excuse me!" he called in a loud voice. "We have five kinds of bread without eggs!" The man looked surprised, but he came in and listened carefully. He bought two of them.

    The next Saturday, the man returned with a little girl. She gave Haruto a picture that she had drawn. It showed her eating a big round piece of bread. Haruto put it on the wall behind the counter.

    Soon after that, the woman who had hurt her back came to work again. "You can move to the kitchen now if you like," Mrs. Ono said. Haruto looked at the picture and shook his head. "Thank you, but I'd like to stay here," he said. "I still get nervous, but I like helping people find the right bread."

- id: english-story-reading-passage-02
  body: |-
    Last spring, Nora moved to a new town with her father. Their house was old, and its garden was full of tall grass. Nora missed her friends and spent most of her time in her room, looking at their photos on her phone.

    One rainy afternoon, she was putting dishes away in the kitchen when she found an envelope at the back of a shelf. Inside it were some black seeds and a short note. It said, "To the next family: Please plant these by the fence in May. Someone will be waiting for them." Nora had never grown anything, and she was not interested in flowers. But she wanted to know who that "someone" was, so she decided to try.

    It took her three days to cut the grass. Then she planted the seeds and watered them every morning. While she was working, she sometimes noticed an old woman watching her from a window of the house next door. The woman never came outside.

    By August, the plants were taller than the fence, and big yellow sunflowers opened one after another. One morning, a girl about Nora's age knocked on the door. "I'm Beth," she said. "My grandmother lives next door, and she would like to meet you."

    The old woman was sitting by her window. "My legs are weak, so I can't work in my own garden anymore," she explained. "My best friend lived in your house. Every year, she grew the tallest flowers she could find so that I could see them from this chair. When she moved away to live with her son, I thought I would never see them again. Thank you, dear."

    Nora stayed for tea that day, and she and Beth talked until evening. They found that they would be in the same class in September.

    In the fall, the two girls collected the seeds from the dry flowers. Nora kept half of them for the next year. She mailed the rest to the woman who had written the note, with a message: "Now I know who was waiting."

- id: english-story-reading-passage-03
  body: |-
    Daniel was a university student from Canada. He loved making plans. Before his first trip to Japan, he spent two months writing a list of famous places, and he even decided what time he would eat lunch each day.

    On the fourth day of the trip, he took a train to see a famous castle. The seat was warm, and he had gotten up very early, so he soon closed his eyes. When he opened them, the train was at the last stop, a tiny station by the sea. The next train back would not leave for three hours. "My whole day is lost," he thought.

    There were no shops or restaurants near the station. Daniel was walking along the beach, feeling hungry, when he saw an old couple carrying heavy boxes of fish from their boat to a truck. Suddenly, the man dropped one, and fish went everywhere. Daniel ran over and picked them up. Then he helped with the other boxes, too.

    When they finished, the woman said something in Japanese. Daniel did not understand, and his phone's battery was dead. She smiled, pointed at a house, and moved her hands as if she were eating from a bowl. This time he understood.

    In their kitchen, the couple served him rice and hot fish soup. It was the best meal of his trip. They had only a few words in common, so they used a pencil and the back of an old calendar. Daniel drew his family and the snowy mountains near his home. The man drew the biggest fish he had ever caught, and his wife quickly drew a much smaller one next to it. All three of them laughed. Daniel was having so much fun that he decided to take an even later train.

    He never saw the castle. Back in Canada, when friends asked about Japan, he always talked about the village first. Now he is preparing for his second trip. He is making a list again, but this time he has written nothing at all for two of the days.

- id: english-story-reading-passage-04
  body: |-
    Mei was the fastest runner on her high school relay team. Her dream was to win the city championship in her last year. But a month before the race, she fell on the stairs at the station and broke her foot. The doctor told her that she could not run for ten weeks.

    A younger student, Saki, was chosen to take her place. Mei stopped going to practice. It was too painful for her to watch the others doing what she could not do. Then one day, the coach came to her classroom with a video camera. "I can't hold this and check the time at once," he said. "I need your help." Mei did not want to go, but she could not say no.

    That night, she watched the videos she had taken. She noticed something strange. Saki ran very well alone, but in the relay, she always looked back just before she received the baton. That made her slow down. The next day, Mei asked her about it.

    "I dropped the baton in a race in junior high school," Saki said quietly. "My team lost because of me. I'm afraid it will happen again."

    "I dropped it once, too," Mei said. Saki looked up in surprise. She had believed that Mei never made mistakes. Mei suggested a simple idea. The runner behind Saki would shout "Now!" at the right moment, so Saki could keep her eyes forward and just put out her hand. They practiced it fifty times a day, and Mei recorded every try.

    On the day of the championship, Mei watched from the side of the track. Saki did not look back. The team finished second, but their time was the best in the school's history. After the race, Saki ran to Mei and put her own medal around Mei's neck. "There were five runners on our team today," she said.

    Mei's foot is fine now, and she runs for fun on weekends. But she has a new dream. Next spring, she will start studying sports science at college to become a coach.

- id: english-story-reading-passage-05
  body: |-
    Mr. Baker had repaired clocks in the same little shop for forty-five years. These days, however, most people checked the time on their phones, and sometimes no one opened his door all day. One evening, he told his granddaughter, Lily, that he was going to close the shop at the end of the year.

    Lily loved the shop. "Let me make a video of your work and put it on the internet," she said. Mr. Baker laughed. "Who wants to watch an old man sitting at a desk?" But he agreed because she looked so serious.

    For the first video, Lily wrote a speech for him and added loud, cheerful music. Mr. Baker wore his best suit and read the speech like a robot. Only twelve people watched it. Lily was disappointed.

    A few days later, she left her camera on his desk and forgot to turn it off. When she checked it that night, she found twenty minutes of her grandfather's hands. They were slowly cleaning the tiny parts of a clock and putting them back together. There was no talking and no music. At the very end, the clock began to move again. Lily could not take her eyes off the screen. She showed it to her grandfather, and he let her share it just as it was.

    Within a month, more than fifty thousand people had watched it. Then boxes began to arrive from all over the country. Each had a broken clock inside, and many came with letters. One woman wrote, "This clock was my father's. Three shops told me to buy a new one, but I don't want a new one. I want to hear the sound I grew up with."

    Mr. Baker read the letter twice. The parts for her clock were no longer sold, so he spent a week making them by hand. "I thought people didn't need clocks anymore," he told Lily. "But a clock holds more than the time."

    On the last day of December, Lily saw him putting a sign on the door. It said, "See you on January 4."

- id: english-story-reading-passage-06
  body: |-
    After his grandmother died, Carlos noticed that his grandfather was eating less and less. "Nothing tastes like her cooking," the old man said. He especially missed the bean soup that she had made every Sunday. Carlos had never cooked anything except eggs, but he decided to make that soup for him.

    He found the recipe in his grandmother's notebook. He bought the best beans and the freshest vegetables, and he followed every step carefully. He stood by the pot for two hours and never stopped watching it. His grandfather tried a little and said, "It's very good, Carlos. But it isn't hers."

    Carlos tried again the next Sunday, and the Sunday after that. He added more salt. He used a different kind of onion. He even called his aunt to ask if there was a secret, but she said that everything was in the notebook. Each time, his grandfather thanked him and left half of the soup in his bowl.

    On the fifth Sunday, while the onions were cooking, a neighbor came to the door to return a ladder. She loved talking, and ten minutes passed before Carlos could get back to the kitchen. The onions had turned dark brown, and some were sticking to the bottom of the pot. He wanted to start again, but there were no more onions in the house. He sadly added the beans and water.

    "I'm sorry. I made a mistake today," he said at dinner. His grandfather put the spoon in his mouth and stopped moving. Then his eyes filled with tears. "This is it," he said. When Carlos explained what had happened, the old man laughed for the first time in months. "Of course! Your grandmother always called her sister on Sundays while she was cooking. She forgot about the pot every time!" He finished his soup and asked for more.

    That night, Carlos opened the notebook and added one line under his grandmother's writing: "While the onions are cooking, have a good talk with someone." Now he makes the soup every week, and his grandfather sits in the kitchen to help with that step.

- id: english-story-reading-passage-07
  body: |-
    Yui was sixteen when she went to study in New Zealand. She wanted her host family to like her, so she decided never to complain about anything. On her first morning, her host mother, Karen, gave her toast with a strong blue cheese on it. Yui hated the taste, but she smiled and said, "It's delicious!"

    Karen was very pleased. The next day, the same cheese was in Yui's lunch box. It was there the day after that, too. Yui did not know what to do. She did not want to throw food away, so she gave her sandwiches to a classmate, Jack, and ate only an apple. In her afternoon classes, she was too hungry to listen to the teacher.

    Three weeks later, Yui and Karen met Jack at the supermarket. "Oh, are you Yui's host mother?" he said cheerfully. "Your sandwiches are great! I look forward to them every day." Yui's face turned red. Karen said nothing, and she was quiet all the way home.

    Yui was sure that Karen was angry. After dinner, she went to the kitchen and told her everything. Karen listened and then said, "I'm not angry about the sandwiches. I'm sad because you were hungry for three weeks and felt you couldn't tell me. A guest has to be polite, Yui. But I don't want you to be a guest."

    Then Karen began to laugh. "Can I tell you something? Nobody in this house likes that cheese. The first piece was a present from a friend. I've been driving forty minutes every weekend to buy more, just for you!" Yui laughed, too, until she cried.

    After that night, Yui tried to say what she really thought. It was not easy at first, but she learned to say, "Thank you, but it's not my favorite." She even had a small fight with her host sister about using the shower. Strangely, the more honest she was, the closer she felt to everyone.

    On her last day, the family gave her a card at the airport. It said, "To our daughter in Japan. Come home any time. No cheese, we promise."

- id: english-story-reading-passage-08
  body: |-
    Omar drove the Number 8 bus between a small mountain village and the city. Every Wednesday at 9:10, a woman named Mrs. Reed got on at the stop in front of her house to go to the market. She always sat right behind him and told him that he was driving too fast or that the bus was too cold. The other drivers did not like her much, and to be honest, neither did Omar.

    One Wednesday in February, she was not at the stop. "At last, a quiet morning," Omar thought. He was about to drive on when he noticed two newspapers lying in the snow by her door. He remembered that she had once complained for twenty minutes because her paper had come a little late. She was not a person who would leave it outside.

    Omar looked at his watch. In eleven years, he had never been behind schedule, and he was proud of that. Still, he turned to his passengers and said, "I'm sorry. I need a few minutes." He knocked on the door and heard a weak voice. Mrs. Reed had fallen in her kitchen the morning before and could not stand up. Omar called an ambulance, covered her with his coat, and stayed until it came. The bus reached the city fifty minutes late, but not one passenger complained.

    The next day, Omar was called to his manager's office. He expected to be in trouble. Instead, the manager shook his hand. "The hospital called," she said. "A few more hours would have been too late." That spring, the company started a new program. Drivers were asked to report anything unusual at the homes of older people who lived alone.

    In April, Mrs. Reed was standing at the stop again. She climbed slowly onto the bus and put a paper bag next to Omar. Inside was his coat. It had been washed, and a button that had been missing for years had been replaced. She sat down in her usual seat without a word. Then, as the bus started, she said, "You're driving too fast." Omar had never been so glad to hear anything.
