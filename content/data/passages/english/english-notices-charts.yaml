- id: english-notices-charts-passage-01
  body: |-
    次は、ある動物園の掲示（架空）である。
    > **A Night at Green Hill Zoo**
    >
    > Have you ever wondered what animals do after dark? Many of them sleep during the day and become active in the evening. This summer, come and see them on a special walking tour with our staff!
    >
    > **Dates:** Every Saturday in August
    > **Fee:** Adults 1,200 yen / Children 600 yen
    >
    > | Time | Program |
    > |---|---|
    > | 6:30 p.m. | Meet at the East Gate |
    > | 6:45 p.m. | Give the elephants their dinner |
    > | 7:15 p.m. | Listen to a talk by an animal doctor |
    > | 7:45 p.m. | Watch the lions |
    > | 8:30 p.m. | End of the tour |
    >
    > **Please remember:**
    > - Each tour is limited to 20 people. Book on our website at least three days before your visit. Tickets are not sold at the gate.
    > - You may take pictures, but do not use a flash. Strong light frightens the animals.
    > - Our restaurant closes at 5:00 p.m. You may bring your own drinks, but not food.
    > - The tour will be held even if it rains. In that case, please wear a raincoat, because umbrellas are not allowed on the narrow paths.

- id: english-notices-charts-passage-02
  body: |-
    次は、あるアパートの掲示（架空）である。
    > **To Everyone Living in Riverside Apartments**
    >
    > The water pipes in our building are over thirty years old, and we are going to replace them next week. While the work is being done on your floor, you will not be able to use any water in your kitchen, bath, or toilet.
    >
    > | Floor | Day | Time |
    > |---|---|---|
    > | 1st | Tuesday | 9 a.m. to noon |
    > | 2nd | Tuesday | 1 p.m. to 4 p.m. |
    > | 3rd | Thursday | 9 a.m. to noon |
    > | 4th | Thursday | 1 p.m. to 4 p.m. |
    >
    > **Before the work**
    > - Move any bicycles or plants away from your front door.
    > - Each family can get two free bottles of drinking water at the office.
    >
    > **During the work**
    > - You do not have to stay home. The workers will not enter your rooms.
    > - You can use the toilets in the community center next door.
    >
    > **After the work**
    > - The water may look brown at first. Let it run for three minutes before you use it.
    > - If it is still not clear after that, do not drink it. Call the office, and we will send someone to check it on the same day.
    >
    > Thank you for your understanding.

- id: english-notices-charts-passage-03
  body: |-
    次は、ある町の観光客向けの案内（架空）である。
    > **See Port Town on Two Wheels!**
    >
    > Our streets are too narrow for large buses, so cycling is the best way to look around. You don't need to bring your own bicycle. Just choose one of ours at the Station Shop or the Beach Shop. Both are open from 9 a.m. to 6 p.m.
    >
    > | Type | Up to 3 hours | One day |
    > |---|---|---|
    > | City bike | \$6 | \$10 |
    > | Electric bike | \$12 | \$18 |
    > | Child's bike | \$3 | \$5 |
    >
    > If you ride for more than three hours, you pay the one-day price. Planning to visit the castle on the hill? We recommend an electric bike.
    >
    > **How it works**
    > - Show us your passport or student card, and pay before you start.
    > - Every rider must wear a helmet. We will lend you one at no extra cost.
    > - City bikes and children's bikes may be returned to either shop. Electric bikes must go back to the shop where you got them.
    > - All bikes must be returned by closing time.
    > - If your bike has a problem, do not try to fix it yourself. Call us, and we will bring you another one.

- id: english-notices-charts-passage-04
  body: |-
    次は、ある市のウェブサイトのお知らせ（架空）である。
    > **"My Favorite Place" Video Contest**
    >
    > Is there a place in Oak City that more people should know about? It could be a park, a small shop, or even a quiet street. Show it to us in a short video!
    >
    > **Who can enter**
    > Anyone aged 13 to 19 who lives or studies in Oak City
    >
    > **Rules**
    > - Your video must be between one and three minutes long.
    > - You may send only one video. Videos taken with a phone are welcome.
    > - If other people appear in your video, ask for their permission first.
    > - You do not have to add music. If you do, it must be music that you made yourself.
    >
    > | Date | Event |
    > |---|---|
    > | Sept. 30 | Last day to send videos |
    > | Oct. 10 | City staff choose the ten best videos |
    > | Oct. 11 to 25 | People vote online for one of the ten |
    > | Nov. 3 | The winner is announced |
    >
    > **Prizes**
    > The person whose video gets the most votes will win a new camera, and that video will be shown at Oak Station for a year. Everyone who enters will receive a movie ticket.

- id: english-notices-charts-passage-05
  body: |-
    次は、ある学校の食堂の掲示（架空）である。
    > **News from the School Cafeteria**
    >
    > Every day, we throw away about 15 kilograms of food that is left on plates. To find out why, we asked 200 students who often leave food to choose their main reason. Here are their answers.

    ![Why do you leave food? という題の横棒グラフ。Too much food は80人、Not enough time は60人、Food I don't like は40人、Food is cold は20人。](english-notices-charts-passage-05.svg)

    > We have listened to you, and we are going to make some changes.
    >
    > **From May**
    > We will start with the most common reason. You will be able to order a small lunch for 350 yen, which is 50 yen cheaper than the regular one. Just say "small, please" at the counter.
    >
    > **From June**
    > Next, we will work on the second most common reason. We will add two more ticket machines so that the line will move faster.
    >
    > **From September**
    > You will be able to choose one of three vegetable dishes. We have not decided on the dishes yet, so if you have an idea, write it on a card and put it in the box by the door before July 10. You do not need to write your name.

- id: english-notices-charts-passage-06
  body: |-
    次は、ある美術館のウェブサイトの案内（架空）である。
    > **Planning Your Visit to the Lake Art Museum**
    >
    > Our special show, "Cats in Art," has become very popular, and there are often long lines at the entrance. The graph shows how long visitors usually have to wait. Please use it to choose the best time to come.

    ![Waiting time at the entrance という題の折れ線グラフ。Weekends の待ち時間は、10 a.m. が20分、Noon が40分、2 p.m. が50分、4 p.m. が30分、6 p.m. が10分。Weekdays は順に10分、25分、15分、5分、20分。](english-notices-charts-passage-06.svg)

    > **Hours:** 10 a.m. to 8 p.m. (closed on Mondays)
    > **Tickets:** Adults \$15 / Students \$8
    > All tickets are \$3 cheaper if you enter after 5 p.m.
    >
    > **Tips for a better visit**
    > - The line is outside the building, so bring a hat and something to drink on hot days.
    > - Visitors with children under three do not have to wait in line. Please speak to our staff at the gate.
    > - Large bags cannot be taken into the show. Leave them at the front desk. This service is free.
    > - Most people spend about an hour in the show. Once you leave it, you cannot enter again with the same ticket.
    > - You do not need a ticket to use the museum shop or the garden cafe.
