- id: feet-on-the-floor
  title: Feet on the floor
  type: mindfulness
  minutes: 2
  helpsWith: [anxiety, brain_fog]
  introduction: >-
    A quick way to steady yourself with your eyes open. Nobody around you will know that you are doing it.
  script:
    - text: Sit where you are, with your eyes open. Put both feet down.
      pauseSec: 5
    - text: >-
        Notice where they meet the floor. If your feet are numb or tingling, use the backs of your legs on the
        seat.
      pauseSec: 9
    - text: Press down a little, and feel something firm press back. Then ease off.
      pauseSec: 10
    - text: >-
        Under this floor there are foundations, and under those, the ground. It goes down a very long way. All
        of it is holding you up.
      pauseSec: 14
    - text: Your thoughts may be racing. They can race. You are paying attention to the other end of you.
      pauseSec: 18
    - text: Look around, and say to yourself where you are.
      pauseSec: 8
    - text: Whatever comes next, you can start it from here.
      pauseSec: 2

- id: see-hear-feel
  title: See, hear, feel
  type: mindfulness
  minutes: 3
  helpsWith: [anxiety, brain_fog]
  introduction: >-
    Come back to the room through three senses. It leaves out taste and smell, which treatment can upset.
  script:
    - text: >-
        When your mind is foggy, or far ahead of you, your senses are still here. We will use three of them.
        Skip any that do not work well for you.
      pauseSec: 3
    - text: Look around, and find three things you can see. Name each one, with its colour.
      pauseSec: 15
    - text: Now three things you can hear. My voice can be the first.
      pauseSec: 15
    - text: And three things you can feel. A sleeve. A cushion. The air on your face.
      pauseSec: 15
    - text: Round again, more slowly. Two things you can see, that you missed before.
      pauseSec: 13
    - text: Two sounds.
      pauseSec: 12
    - text: Two places where something touches you.
      pauseSec: 12
    - text: Now just one thing to look at, as though you were going to draw it.
      pauseSec: 13
    - text: One sound.
      pauseSec: 8
    - text: One touch.
      pauseSec: 8
    - text: >-
        Nothing has been solved, and nothing needed to be. You are in this room, on this day, and you found
        your own way back.
      pauseSec: 2

- id: a-cup-of-something
  title: A cup of something
  type: mindfulness
  minutes: 3
  helpsWith: [fatigue]
  introduction: Turn a drink into a small rest. Bring anything that you can manage today, warm or cool.
  script:
    - text: >-
        Have your drink in front of you. If your mouth is sore, or your fingers are numb, let it be lukewarm,
        and leave the cup on the table.
      pauseSec: 5
    - text: Look into it. There is probably a small window, or a lamp, floating on the surface.
      pauseSec: 13
    - text: Put a hand around the cup. Find where it is smooth, and where it has an edge.
      pauseSec: 13
    - text: This water has been cloud, and rain, and river. It has come a long way to be here.
      pauseSec: 10
    - text: If you want to, take one sip. Follow it for as far as you can feel it go.
      pauseSec: 17
    - text: >-
        It may not taste the way it used to. That is a real loss, and you need not pretend otherwise. See what
        else is there. Wetness. Temperature. The small relief of a throat less dry.
      pauseSec: 16
    - text: Wait a little before the next sip. This gap is part of the drink too.
      pauseSec: 23
    - text: Finish it, or leave it. For a few minutes you did just one thing, and that is a kind of rest.
      pauseSec: 2

- id: the-view-from-your-window
  title: The view from your window
  type: mindfulness
  minutes: 3
  helpsWith: [fatigue, low_mood]
  introduction: An eyes-open practice for days spent on the sofa, in bed or on a ward.
  script:
    - text: Turn towards a window, if there is one. Any view will do. A wall and a strip of sky is plenty.
      pauseSec: 7
    - text: Let the view come to you. You do not have to go out and get it.
      pauseSec: 11
    - text: Find the brightest part. Then find the darkest.
      pauseSec: 15
    - text: Choose something you would call grey, or green, and see how many colours it really has.
      pauseSec: 20
    - text: >-
        Now look for movement. A branch, a cloud, a drop on the glass. Stay with it until it stops, or leaves.
      pauseSec: 22
    - text: >-
        On a day indoors, it can seem that the world is going on without you. If that feeling comes, let it
        sit beside you. The light on those things is the same light that is falling on your hands.
      pauseSec: 20
    - text: Before you look away, find one detail you have never noticed.
      pauseSec: 13
    - text: Tomorrow it will be a slightly different picture. You might look in on it.
      pauseSec: 2

- id: check-in-with-your-energy
  title: Check in with your energy
  type: mindfulness
  minutes: 3
  helpsWith: [fatigue]
  introduction: Notice how much energy you really have today, and choose where it goes.
  script:
    - text: >-
        Before you decide what today should hold, let us find out what you have to work with. Get comfortable.
      pauseSec: 5
    - text: Picture your energy as water in a jug. Do not guess from yesterday. We are going to look.
      pauseSec: 5
    - text: Ask your body first. How do your legs feel? Your eyelids?
      pauseSec: 15
    - text: Now your mind. Is it clear, or is it like looking through steam?
      pauseSec: 14
    - text: And your feelings. Is there room for other people today, or not much?
      pauseSec: 14
    - text: >-
        So, where is the water? Near the top, half way, or just covering the bottom? This is a measurement. It
        is not a mark out of ten.
      pauseSec: 13
    - text: >-
        Think of one thing that deserves some of it. That might be something you enjoy, rather than something
        useful.
      pauseSec: 18
    - text: Now one thing that can wait, or shrink, or be done by someone else.
      pauseSec: 18
    - text: >-
        Try to leave a little in the jug. And look again after lunch, because the level can change, in both
        directions.
      pauseSec: 2

- id: listening-near-and-far
  title: Listening, near and far
  type: mindfulness
  minutes: 4
  helpsWith: [fatigue, anxiety]
  introduction: Let sounds come and go. A good choice when you would rather not pay attention to your body.
  script:
    - text: >-
        Your body gets a great deal of attention these days. In this practice we leave it in peace, and listen
        instead. Lie down if you like.
      pauseSec: 7
    - text: >-
        Start with the nearest sound. It might be cloth against your ear, or the hum of something electric.
      pauseSec: 22
    - text: Widen out to the rest of the building. Pipes. A door. Somebody moving about.
      pauseSec: 25
    - text: And now beyond the walls. What is the most distant thing you can hear?
      pauseSec: 27
    - text: >-
        The mind likes to put a name on each sound, and then stop listening. See if you can stay past the
        name. Is it high or low? Rough or smooth? How does it end?
      pauseSec: 29
    - text: Some sounds are annoying. You need not like them. They get the same few seconds as the others.
      pauseSec: 22
    - text: Now let near and far arrive together. Hearing takes no strength at all.
      pauseSec: 29
    - text: >-
        Come back to the nearest sound again. In a moment there will be a soft tone. Follow it until it has
        completely gone.
      pauseSec: 2

- id: a-kind-word-for-yourself
  title: A kind word for yourself
  type: mindfulness
  minutes: 3
  helpsWith: [low_mood, fatigue]
  introduction: >-
    For when you are cross with yourself for being tired, tearful or not the patient you meant to be.
  script:
    - text: Settle however you can. If it is comfortable, let one hand rest in the other.
      pauseSec: 7
    - text: >-
        Perhaps there is a voice that says you should be coping better. Doing more. Being more grateful.
        Notice what yours has been saying lately.
      pauseSec: 14
    - text: >-
        Now imagine that someone you love has been through what you have. The same appointments, the same
        nights. They sit down next to you and say, I am not doing this very well.
      pauseSec: 12
    - text: What would you tell them? Listen to your tone, as well as your words.
      pauseSec: 21
    - text: See if you can say the same thing again, in the same tone, with your own name at the front.
      pauseSec: 23
    - text: >-
        It may feel awkward, like writing with the other hand. If no words come, borrow these. This is a lot.
        No wonder I am tired. I am doing what I can.
      pauseSec: 23
    - text: >-
        Keep whichever words fitted. And if most days have felt dark for a couple of weeks, please tell your
        care team. That is a kindness too.
      pauseSec: 2

- id: one-thing-at-a-time
  title: One thing at a time
  type: mindfulness
  minutes: 2
  helpsWith: [brain_fog, fatigue]
  introduction: >-
    A short reset for when you have lost the word, the thread or the reason you came into the room.
  script:
    - text: Stop for a moment. Put down whatever you are holding, and sit if you can.
      pauseSec: 6
    - text: >-
        Fog is common with treatment, and hurrying tends to thicken it. So we will do what drivers do, and
        slow down.
      pauseSec: 6
    - text: Let one breath go out, all the way, without pushing.
      pauseSec: 10
    - text: Several things may be asking for your attention. Let them form a queue.
      pauseSec: 11
    - text: >-
        Look only at the first. Say it in a few words, aloud if you can. Find my glasses. Ring the clinic.
      pauseSec: 15
    - text: What is the very first movement it needs? Picture yourself making it.
      pauseSec: 12
    - text: >-
        If the others will not wait quietly, write them down. In fog, you only need to see as far as the next
        gatepost.
      pauseSec: 2

- id: one-small-good-thing
  title: One small good thing
  type: mindfulness
  minutes: 2
  helpsWith: [low_mood, fatigue]
  introduction: >-
    Stay a little longer with one moment that was all right. You do not have to feel grateful or look on the
    bright side.
  script:
    - text: This is not about looking on the bright side. A hard day is allowed to be a hard day.
      pauseSec: 4
    - text: >-
        Look back over the last few hours, for one moment that was all right. Very small is fine. Clean socks.
        A message. Sun on the kitchen floor.
      pauseSec: 18
    - text: If you cannot find one, choose the most comfortable thing about right now.
      pauseSec: 9
    - text: Go back into that moment. Where were you? What could you see or hear?
      pauseSec: 17
    - text: Stay for three more breaths than you normally would.
      pauseSec: 19
    - text: >-
        It does not cancel anything. It simply happened as well, and it belongs in the account of your day.
      pauseSec: 2

- id: counting-to-five
  title: Counting breaths to five
  type: mindfulness
  minutes: 5
  helpsWith: [brain_fog, anxiety]
  introduction: A simple way to gather a scattered mind. Losing count is part of it.
  script:
    - text: >-
        Sit or lie in a way that lets you breathe easily. If you would rather not attend to your breath,
        slowly tap one finger, and count the taps.
      pauseSec: 7
    - text: >-
        Find the place where breathing is easiest to notice. The nostrils are a good choice, if your chest is
        tender.
      pauseSec: 16
    - text: >-
        Leave the breath as it is. At the end of the next breath out, silently say, one. After the next, two.
        Go up to five, and then start again.
      pauseSec: 41
    - text: >-
        Sooner or later, you will find that you are at eleven, or planning supper. That is not the treatment,
        and it is not you failing. Every mind does it. Go back to one.
      pauseSec: 44
    - text: >-
        Notice the manner in which you go back. See if it can be without a sigh. One is as good a number as
        five.
      pauseSec: 44
    - text: >-
        Let the counting become quieter, so that it is mostly breath, with a very small number at the end.
      pauseSec: 41
    - text: Now drop the numbers, and just sit.
      pauseSec: 21
    - text: However often you started again, each time was a moment of noticing. That was the practice.
      pauseSec: 2

- id: thoughts-like-weather
  title: Thoughts like weather
  type: mindfulness
  minutes: 6
  helpsWith: [anxiety, low_mood]
  introduction: >-
    Watch what passes through your mind without having to argue with it. No thought or mood can make cancer
    grow.
  script:
    - text: >-
        Take a comfortable position. Choose somewhere to come back to, such as your hands, or the sounds in
        the room. You can stop whenever you want.
      pauseSec: 17
    - text: >-
        People may have told you to stay positive. So let us be clear. Sad, angry and frightened thoughts do
        not make cancer grow. You can afford to let them pass through.
      pauseSec: 12
    - text: >-
        Imagine lying on a hillside, with a wide sky above you. Whatever comes into your mind is part of the
        weather.
      pauseSec: 22
    - text: >-
        What sort of day is it in there? Overcast? Blustery? Bright, with showers? Give a simple report, as a
        forecaster would.
      pauseSec: 29
    - text: >-
        When a thought arrives, see it as one cloud. Notice its size, and how fast it is moving. You need not
        climb up and steer it.
      pauseSec: 43
    - text: >-
        Sometimes a cloud comes right down, and you are inside it. When you notice, feel your hands, or listen
        to the room. There is the hillside again.
      pauseSec: 46
    - text: Some clouds come round many times. You can nod to those. Oh, it is you.
      pauseSec: 43
    - text: See whether there are any gaps, however brief, between one thought and the next.
      pauseSec: 39
    - text: >-
        Give the forecast once more. It may have changed, or it may not. Then feel what you are resting on,
        and look around you.
      pauseSec: 2

- id: a-gentle-body-scan
  title: A gentle body scan
  type: mindfulness
  minutes: 9
  helpsWith: [sleep_disorders, anxiety]
  introduction: >-
    A slow visit to the body, starting at the feet. You are told before the chest, and you can leave it out.
  script:
    - text: >-
        Lie down or sit back. We will move attention slowly through the body, starting at the feet. I will
        tell you before we come to the chest.
      pauseSec: 3
    - text: >-
        You can keep your eyes open, and skip any part. If panic or upsetting memories come, stop, look around
        the room, and name what you see.
      pauseSec: 10
    - text: >-
        Begin with your feet. There may be warmth, pressure, tingling, or nothing much. Nothing much is a
        perfectly good answer.
      pauseSec: 36
    - text: >-
        Move up to your ankles and calves. Notice where they touch something, and where they touch only air.
      pauseSec: 36
    - text: >-
        Your knees, and the long muscles of your thighs. You are not checking for anything. You are only
        calling in.
      pauseSec: 36
    - text: Your hips, and the weight that goes down through them.
      pauseSec: 34
    - text: >-
        Your back, spread against its support. Then round to your belly, moving a little as you breathe.
      pauseSec: 39
    - text: >-
        Next is the chest. If you would rather not go there today, stay with your feet, and I will meet you at
        the hands.
      pauseSec: 8
    - text: >-
        If you are coming along, begin at the edges, with the lower ribs. Go only as near as feels all right.
        There may be tightness, numbness, or a feeling with no name. None of it has to change.
      pauseSec: 31
    - text: Now, all together again, at the hands. The palms. Each finger in turn.
      pauseSec: 36
    - text: Up through the arms, to the shoulders. The two sides may feel different. Let each be as it is.
      pauseSec: 36
    - text: >-
        Your throat. Your jaw. The small muscles around your eyes. Your scalp, and the air or the cloth
        against it.
      pauseSec: 39
    - text: Now the whole body at once, resting here. So much of it is quietly getting on with things.
      pauseSec: 59
    - text: >-
        Come back down to your feet, and move them a little. Take as long as you need before you do anything
        else.
      pauseSec: 2

- id: room-around-an-ache
  title: Making room around an ache
  type: mindfulness
  minutes: 6
  helpsWith: [joint_pain, polyneuropathy]
  introduction: >-
    A different way to be with familiar aches or tingling. Pain that is new, severe or getting worse needs
    your care team.
  script:
    - text: >-
        This is for a familiar discomfort, one that your care team knows about. If a pain is new, severe, or
        getting worse, please call them instead. Move whenever you need to.
      pauseSec: 8
    - text: >-
        First, find somewhere that feels fine, or feels like nothing. An ear lobe. The tip of your nose. This
        is your resting place.
      pauseSec: 30
    - text: >-
        Now, if you are willing, turn towards the ache. Stop at its edge, as you would at the edge of a pond.
      pauseSec: 19
    - text: How large is it? Does it have a clear border, or does it fade out?
      pauseSec: 27
    - text: See if you can describe it without the word pain. Dull, perhaps. Buzzing. Tight. Warm.
      pauseSec: 27
    - text: Go back to your resting place, and stay for a few breaths.
      pauseSec: 33
    - text: >-
        Muscles near an ache often tighten, trying to help. Visit again, and see whether the neighbours can
        ease a little, even if the ache stays the same.
      pauseSec: 38
    - text: Is it exactly as it was a minute ago? Or does it pulse, and shift?
      pauseSec: 30
    - text: >-
        Now widen your attention, until it holds the ache, the resting place, and the room around you. The
        ache is one of several things that are here.
      pauseSec: 44
    - text: >-
        Let it all go. Ask what would be kind now. A change of position, a little movement, or a word with
        your team. You never have to just put up with pain.
      pauseSec: 2

- id: ten-unhurried-steps
  title: Ten unhurried steps
  type: mindfulness
  minutes: 4
  helpsWith: [brain_fog, low_mood]
  introduction: >-
    Mindful walking beside a worktop or rail. If you are unsteady or your feet are numb, do it sitting down.
  script:
    - text: >-
        Wear shoes or firm slippers, and stand beside a worktop or a rail. If you are unsteady, dizzy, or your
        feet are numb, stay seated, and lift one heel at a time instead. Keep your eyes open.
      pauseSec: 9
    - text: >-
        Before you go anywhere, notice the tiny adjustments that keep you upright. They have been going on all
        your life.
      pauseSec: 14
    - text: Let your weight move a little to one side, and then to the other.
      pauseSec: 14
    - text: Now take up to ten steps, at an easy pace, with your support in reach. Feel each foot arrive.
      pauseSec: 28
    - text: Stop. Turn in several small steps. Notice any wish to be getting on with something.
      pauseSec: 12
    - text: And walk back. This time, attend to your knees, and how they know when to bend.
      pauseSec: 28
    - text: >-
        So much walking lately has been to get somewhere. The car park, the lift, the clinic. Take one more
        turn, with no appointment at the end of it.
      pauseSec: 35
    - text: Come to rest, and sit down. Feel the echo of the movement in your legs.
      pauseSec: 14
    - text: The next time you cross a room, you might keep your feet company for a step or two.
      pauseSec: 2
