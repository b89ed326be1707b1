- id: english-conversation-daily-passage-01
  body: |-
    > （家の台所で）
    > Father: Oh, no. I was going to make pancakes, but [[A]]
    > Lily: Sorry, Dad. I boiled the last two for my lunch yesterday.
    > Father: That's OK. Could you run to the store and get some?
    > Lily: Sure. [[B]]
    > Father: Let me see. Yes, some butter, too.
    > Lily: All right. I'll be back in ten minutes.

- id: english-conversation-daily-passage-02
  body: |-
    > （学校のろう下で）
    > Nina: I heard you clean the beach with a volunteer group. [[A]]
    > Sota: I saw a picture of a sea turtle eating plastic, and I wanted to do something.
    > Nina: That's great. Can I join you next time?
    > Sota: Of course. We'll meet at nine this Sunday. [[B]]
    > Nina: Oh, good. Then I won't have to buy any.
    > Sota: Right. Just bring a hat and something to drink.

- id: english-conversation-daily-passage-03
  body: |-
    > （放課後の教室で）
    > Mr. Ward: Have you decided what to do after high school, Hina?
    > Hina: Not yet. [[A]]
    > Mr. Ward: Both are good choices. What do your parents say?
    > Hina: They say it's up to me. But I don't know much about either job.
    > Mr. Ward: [[B]] I can introduce you to some of my old students.
    > Hina: Thank you. Hearing about their daily work will help me decide.
