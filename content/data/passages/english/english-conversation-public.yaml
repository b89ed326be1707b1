- id: english-conversation-public-passage-01
  body: |-
    > （駅の忘れ物窓口で）
    > Yuto: Excuse me. I left my bag on the train this morning.
    > Staff: I see. [[A]]
    > Yuto: It's small and green, and it has two pockets on the front.
    > Staff: Let me check. A bag like that was found, but [[B]]
    > Yuto: That's only three stops from here. I'll go and get it now.
    > Staff: OK. I'll tell them you're coming.

- id: english-conversation-public-passage-02
  body: |-
    > （電器店で）
    > Mei: I bought this clock here yesterday, but [[A]]
    > Clerk: I'm very sorry. Did you try a new battery?
    > Mei: Yes, but the hands still didn't move.
    > Clerk: I see. We can give you a new one or give your money back.
    > Mei: [[B]] I really like the design.
    > Clerk: Certainly. I'll bring one from the back and test it for you.

- id: english-conversation-public-passage-03
  body: |-
    > （観光案内所で）
    > Tourist: I'd like to see the town, but [[A]]
    > Staff: Then how about the river cruise? It takes just forty minutes, so you won't miss your train.
    > Tourist: That sounds nice, but I get sick on boats.
    > Staff: In that case, [[B]]
    > Tourist: Good idea. I need some exercise, too. How much is it?
    > Staff: It's 300 yen an hour, and the helmet is free.

- id: english-conversation-public-passage-04
  body: |-
    > （電話で）
    > Staff: Green Dental Clinic. How may I help you?
    > Kenta: This is Kenta Mori. I have an appointment at three today, but [[A]]
    > Staff: That's fine. How about tomorrow at ten?
    > Kenta: I'm afraid I work every morning. [[B]]
    > Staff: Let me see. Yes, we can see you at half past four.
    > Kenta: Perfect. See you tomorrow, then.
