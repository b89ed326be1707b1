- id: foundation-english-conversation-reading-passage-01
  body: |-
    次は、ルーシー（Lucy）が友人のナナミ（Nanami）に送ったメールである。
    > Hi Nanami,
    >
    > I'm looking forward to our picnic this Sunday, but I have a small problem. I have to take care of my little brother in the morning. Can we meet at one instead of eleven? I'll wait at the park gate with some sandwiches. Please let me know by tonight.
    >
    > By the way, thank you for the book. I'll give it back to you on Sunday.
    >
    > See you,
    > Lucy

- id: foundation-english-conversation-reading-passage-02
  body: |-
    次は、ある公民館の掲示（架空）である。
    > **Let's Make Bread!**
    >
    > **Date:** Saturday, June 14
    > **Time:** 10:00 a.m. to 1:00 p.m.
    > **Place:** Aoba Community Center
    > **Fee (for one person):**
    > Adults: 1,000 yen
    > Children (ages 6 to 15): 500 yen
    >
    > - Please bring a towel. We will prepare the eggs and flour.
    > - Children must come with an adult.
    > - To join, please call us by June 10.
