- id: breathe-out-slowly
  title: Breathe out slowly
  type: relaxation
  minutes: 3
  helpsWith: [anxiety, sleep_disorders]
  introduction: >-
    A few breaths in which the way out is a little longer than the way in. Use it anywhere you need to slow
    down.
  script:
    - text: Sit or lie however you are comfortable. Your eyes can be open or closed.
      pauseSec: 4
    - text: >-
        For the next few minutes, there is only one small thing to do. Let each breath leave a little more
        slowly than it arrived.
      pauseSec: 4
    - text: The breaths need not be deep. If your chest is tight or sore, small ones work just as well.
      pauseSec: 4
    - text: Breathe in gently.
      pauseSec: 2.5
    - text: Now breathe out through your lips, as if you were cooling a spoonful of soup.
      pauseSec: 3
    - text: Breathe in.
      pauseSec: 2.5
    - text: And slowly out.
      pauseSec: 4.5
    - text: Breathe in.
      pauseSec: 2.5
    - text: And slowly out.
      pauseSec: 4.5
    - text: Carry on at your own pace. If you feel light-headed, go back to your ordinary breathing.
      pauseSec: 19
    - text: >-
        As the air leaves, see whether something else goes with it. A little of the frown. A little of the
        lift in the shoulders.
      pauseSec: 19
    - text: You do not have to fetch the next breath. It comes by itself.
      pauseSec: 18
    - text: Now stop arranging anything, and let your breathing find its own size.
      pauseSec: 9
    - text: >-
        You can take this with you, into a waiting room, or into the middle of the night. One slow breath out
        is enough to begin.
      pauseSec: 2

- id: permission-to-rest
  title: Permission to rest
  type: relaxation
  minutes: 3
  helpsWith: [fatigue, low_mood]
  introduction: >-
    For the days when tiredness fills everything. There is nothing to concentrate on, and it is fine to drift
    off.
  script:
    - text: Stay just where you are. There is no need to sit up for this one.
      pauseSec: 6
    - text: >-
        The tiredness that comes with cancer and its treatment is its own kind. It can be there when you wake.
        It is not laziness, and you do not have to earn a rest from it.
      pauseSec: 9
    - text: Your head is heavy. Let whatever is behind it do the carrying.
      pauseSec: 14
    - text: Your arms are heavy. Put them down, like bags you have brought a long way.
      pauseSec: 14
    - text: Your legs have nowhere to take you just now.
      pauseSec: 17
    - text: >-
        There may be washing up in the sink, and messages you have not answered. They will keep for three
        minutes. Most of them will keep until tomorrow.
      pauseSec: 17
    - text: You do not even have to relax. Lying here, feeling tired, is doing this properly.
      pauseSec: 28
    - text: >-
        When the sound ends, you can stay as long as you like. If you do get up, sit for a moment first, and
        take it slowly.
      pauseSec: 2

- id: soften-face-and-jaw
  title: Soften your face and jaw
  type: relaxation
  minutes: 2
  helpsWith: [anxiety, fatigue]
  introduction: Two minutes for the muscles that keep up a brave face. It needs almost no energy.
  script:
    - text: >-
        A face works hard. It listens to doctors, reassures the family, and tells the neighbours that you are
        fine. For two minutes, nobody is looking.
      pauseSec: 4
    - text: Lift your eyebrows a little. Now let them drop, and feel your forehead widen.
      pauseSec: 8
    - text: Let your eyes rest, behind their lids or on something plain.
      pauseSec: 8
    - text: >-
        Allow a small gap between your top and bottom teeth. Let your tongue lie loose, with nothing to
        explain.
      pauseSec: 10
    - text: Imagine a warm flannel laid across your cheeks, and the muscles beneath it slowly giving way.
      pauseSec: 14
    - text: This is your face when it is not arranged for anyone. Stay with it a little longer.
      pauseSec: 12
    - text: >-
        Later today, you may find your teeth pressed together again. That is all right. Just make the small
        gap.
      pauseSec: 2

- id: warm-and-heavy
  title: Warm and heavy
  type: relaxation
  minutes: 4
  helpsWith: [fatigue, sleep_disorders]
  introduction: >-
    Quiet, repeated phrases that invite your limbs to rest. Choose another session if warmth tends to set off
    a flush.
  script:
    - text: Lie down or lean back, with a cushion under any arm that needs one.
      pauseSec: 6
    - text: >-
        I will offer some short phrases. Repeat each one silently, a few times, the way you might hum a tune.
        You need not make anything happen.
      pauseSec: 5
    - text: My legs are heavy, and well supported.
      pauseSec: 21
    - text: My hands are heavy, and have nothing to hold.
      pauseSec: 21
    - text: >-
        If an arm is swollen, or your fingers and toes are numb, leave them out. Choose a part of you that
        feels ordinary.
      pauseSec: 6
    - text: My back is comfortably warm.
      pauseSec: 21
    - text: Think of a stone wall at the end of a summer day, slowly giving back the sun.
      pauseSec: 16
    - text: My breathing looks after itself.
      pauseSec: 21
    - text: My forehead is smooth and cool.
      pauseSec: 21
    - text: Heavy, warm, and quiet.
      pauseSec: 29
    - text: >-
        If you are going to sleep, stay with those three words. If the day is waiting, move your fingers and
        your feet, look around, and let the heaviness lift before you stand.
      pauseSec: 2

- id: release-muscle-by-muscle
  title: Release, muscle by muscle
  type: relaxation
  minutes: 8
  helpsWith: [anxiety, sleep_disorders]
  introduction: >-
    A very light form of progressive muscle relaxation that leaves out the chest, back and upper arms. You can
    imagine each movement instead of making it.
  script:
    - text: Find a position in which your whole body is supported. Eyes open or closed, as you prefer.
      pauseSec: 6
    - text: >-
        We will tighten a few muscles very lightly, then let them go. Use about the effort it takes to hold an
        egg, and keep breathing throughout.
      pauseSec: 3
    - text: >-
        Leave out anything that hurts, cramps, or is healing. If you have cancer in your bones, or have been
        told to protect a limb, only imagine the movements.
      pauseSec: 6
    - text: Begin with your feet. Curl your toes a little.
      pauseSec: 4
    - text: And let go. Notice the moment when effort turns into no effort.
      pauseSec: 23
    - text: Now draw your toes gently towards your knees.
      pauseSec: 4
    - text: And let go. Let your feet fall outwards.
      pauseSec: 23
    - text: Firm your thighs, just slightly.
      pauseSec: 4
    - text: And let go. Both legs, long and loose.
      pauseSec: 28
    - text: Choose a hand that is free of soreness, swelling and tubes. Close it softly.
      pauseSec: 4
    - text: And let it open by itself, like paper uncurling.
      pauseSec: 23
    - text: For the other hand, simply remember that feeling, and lend it across.
      pauseSec: 23
    - text: >-
        We ask nothing of your back, your chest or your shoulders. They can listen in, and loosen if they want
        to.
      pauseSec: 25
    - text: Press your lips lightly together.
      pauseSec: 4
    - text: And let go, all the way to the hinge of the jaw.
      pauseSec: 23
    - text: Make a small frown, as if peering at tiny print.
      pauseSec: 4
    - text: And let go. There is nothing here to read.
      pauseSec: 28
    - text: >-
        Now travel back down, without moving. Forehead. Jaw. Hands. Legs. Feet. Wherever effort has crept
        back, let it go once more.
      pauseSec: 50
    - text: >-
        Some places will still be tight. They may be guarding something tender, and can take their time. Rest
        in the places that did let go.
      pauseSec: 50
    - text: When you are ready, move a little, and look around the room. Get up slowly.
      pauseSec: 2

- id: a-bench-by-the-sea
  title: A bench by the sea
  type: relaxation
  minutes: 6
  helpsWith: [anxiety, fatigue]
  introduction: >-
    An imagined outing that takes no energy: a sheltered bench, a mild day and the tide coming in.
  script:
    - text: >-
        Settle back. We are going to the coast, and there is nothing to pack. If pictures do not come easily,
        the idea of the place is enough.
      pauseSec: 8
    - text: >-
        There is a wooden bench above a small bay. A wall behind it keeps off the wind. You are already
        sitting there, with a blanket if you want one.
      pauseSec: 19
    - text: >-
        The wood has turned silver with the salt. Feel how smooth it is, where other people have rested before
        you.
      pauseSec: 22
    - text: >-
        Below, a wave slides up the shingle, thinks for a moment, and draws back. The pebbles rattle after it.
      pauseSec: 30
    - text: >-
        Look further out. Green near the shore, then grey, then a bright line where the sky begins. After so
        many corridors and small rooms, let your eyes go all that way.
      pauseSec: 38
    - text: A gull leans on the air, hardly moving its wings. It has found something that will hold it up.
      pauseSec: 32
    - text: >-
        A small boat is crossing the bay. You do not know where it is going, and it needs nothing from you.
      pauseSec: 38
    - text: >-
        Nobody here knows your date of birth, or your hospital number. You are just a person on a bench,
        looking at the sea.
      pauseSec: 47
    - text: The tide has come in a little, with no help from anyone.
      pauseSec: 20
    - text: >-
        Now feel the real seat or bed beneath you. Hear the sounds of your own room. The bench will be free
        whenever you want it.
      pauseSec: 2

- id: the-woodland-path
  title: The woodland path
  type: relaxation
  minutes: 7
  helpsWith: [low_mood, fatigue]
  introduction: >-
    A slow walk in your imagination, through a wood in spring, for days when a real walk is out of reach.
  script:
    - text: >-
        Make yourself comfortable. On this walk the ground is level, and your legs do not tire. You can change
        anything you like, or come back at any time.
      pauseSec: 8
    - text: >-
        You are standing at a gate, at the edge of a wood. It rained earlier, and now the sun is out. The gate
        swings open easily.
      pauseSec: 18
    - text: >-
        The path is soft with old leaves. It gives a little under each step. There is a smell of earth and wet
        bark.
      pauseSec: 29
    - text: >-
        Overhead, the new leaves are so thin that the light comes through them. Patches of it slide across
        your sleeves.
      pauseSec: 34
    - text: Somewhere to your left, a blackbird tries a phrase, waits, and tries another.
      pauseSec: 31
    - text: >-
        You come to a fallen tree, covered in moss. In its shade grows a small plant, with three leaves shaped
        like hearts. This is wood sorrel. It folds its leaves at night, and in hard rain. When things are
        easier, it opens them again.
      pauseSec: 37
    - text: There is a dry place on the trunk, just the right height. Sit for a while.
      pauseSec: 39
    - text: >-
        Now that you are still, you can hear a stream. Follow its sound as it finds a way around the stones.
      pauseSec: 46
    - text: >-
        Hardly a tree here is straight. They have leaned towards the light, lost branches, and grown around
        old wire. Every one of them belongs in the wood.
      pauseSec: 42
    - text: >-
        When you are ready, wander back to the gate. Choose one thing to bring with you. A colour, perhaps, or
        a sound.
      pauseSec: 18
    - text: Feel where your body is resting, and let the room come back.
      pauseSec: 2

- id: lights-out-room-by-room
  title: Lights out, room by room
  type: relaxation
  minutes: 12
  helpsWith: [sleep_disorders]
  introduction: >-
    A bedtime wander through a quiet house, turning out the lamps. The silences grow longer, and you do not
    need to hear the end.
  script:
    - text: >-
        Get into bed, and arrange the pillows around anything tender. Put the phone where you will not need to
        reach for it.
      pauseSec: 11
    - text: >-
        You do not have to fall asleep. That is not something anyone can do on purpose. We are only going to
        close the day.
      pauseSec: 11
    - text: >-
        Imagine a small, friendly house at dusk. The lamps are on. You are going to walk through it slowly,
        and turn them out.
      pauseSec: 16
    - text: >-
        First, the hall. Here are the shoes and the coat, and everywhere you had to be today. The door is
        locked. Nobody else is coming. Turn out the light.
      pauseSec: 29
    - text: >-
        Next, a little room with a desk. The letters are here, and the calendar, and the questions for your
        next appointment. Put a smooth stone on top of the pile. It will all be there in the morning. Turn out
        the light.
      pauseSec: 37
    - text: >-
        Now the kitchen. Whatever you managed to eat today, that is finished with. One cup stands by the sink.
        The kettle ticks as it cools. Turn out the light.
      pauseSec: 43
    - text: >-
        In the sitting room are the conversations of the day. What was said, and what you might have said. Let
        the voices grow low. The people you care about can look after themselves until morning. Turn out the
        light.
      pauseSec: 51
    - text: >-
        Go along the passage. The carpet is thick. Through a window you can see the garden, blue in the
        moonlight, with every bird tucked away.
      pauseSec: 56
    - text: >-
        Here is the bedroom. The sheets are cool, and the cover is just the right weight. Lie down. One small
        lamp is left. You can leave it on, or turn it out.
      pauseSec: 60
    - text: >-
        The house settles around you. Your feet are done for the day. Your legs are done. Your hands are done.
      pauseSec: 73
    - text: If a thought switches on a light somewhere, that is all right. It will go off again by itself.
      pauseSec: 80
    - text: Dark hall. Quiet kitchen. Soft bed.
      pauseSec: 87
    - text: Nothing more is needed. Good night.
      pauseSec: 4

- id: awake-in-the-night
  title: Awake in the night
  type: relaxation
  minutes: 5
  helpsWith: [sleep_disorders, anxiety]
  introduction: >-
    Quiet company for the small hours, whether a sweat, your medicines or a worry has woken you.
  script:
    - text: >-
        So, you are awake. There is no need to check the time. Turn the pillow over, and find a position that
        will do.
      pauseSec: 11
    - text: >-
        Broken nights are very common during and after treatment. In other dark rooms, other people are lying
        awake for the same reasons.
      pauseSec: 14
    - text: >-
        Thoughts look larger at this hour, like shadows on a wall. If one is standing over you, you could tell
        it, not now. Ask me in daylight.
      pauseSec: 23
    - text: >-
        Let us give your mind something small and dull to hold. Picture each thing I name, and then drop it.
      pauseSec: 3
    - text: A wooden spoon.
      pauseSec: 13
    - text: A green gate.
      pauseSec: 13
    - text: A ball of wool.
      pauseSec: 13
    - text: A pear on a plate.
      pauseSec: 13
    - text: A rowing boat.
      pauseSec: 13
    - text: Now go on by yourself. Any harmless thing, and then another, with no story to join them.
      pauseSec: 57
    - text: If you lose the thread, good. There was no thread.
      pauseSec: 43
    - text: >-
        If you are still wide awake in what feels like a quarter of an hour, get up carefully, and sit
        somewhere dim until you are sleepy. For now, let the bed hold you.
      pauseSec: 3

- id: cool-air-for-a-hot-flush
  title: Cool air for a hot flush
  type: relaxation
  minutes: 3
  helpsWith: [hot_flushes]
  introduction: >-
    Slow breathing and a cool picture to keep you company through a flush. It may not shorten it, but it can
    make it easier to sit through.
  script:
    - text: >-
        If a flush is rising, do the practical things first. Take off a layer. Open a window. Have a sip of
        water.
      pauseSec: 7
    - text: >-
        It is natural to brace against the heat. See if you can do the opposite. Drop your shoulders, and open
        your hands.
      pauseSec: 6
    - text: Breathe in, and notice that the air is cool at the tip of your nose.
      pauseSec: 2
    - text: Breathe out slowly, and let it carry some warmth away.
      pauseSec: 13
    - text: >-
        Picture a mountain lake, early in the morning. There is still snow on the tops. A breeze is coming
        towards you across the water. You can see it wrinkle the surface.
      pauseSec: 11
    - text: It reaches your forehead. The back of your neck. The insides of your wrists.
      pauseSec: 19
    - text: >-
        A flush has a beginning, a peak, and an end. You do not have to push it along. If people are near,
        they probably notice much less than you feel.
      pauseSec: 19
    - text: Cool air in. Warm air out.
      pauseSec: 16
    - text: >-
        If flushes are wearing you down, tell your care team. And if you feel shivery or unwell, it could be a
        fever. Take your temperature, and call them straight away.
      pauseSec: 2

- id: in-the-infusion-chair
  title: In the infusion chair
  type: relaxation
  minutes: 7
  helpsWith: [anxiety, nausea]
  therapyTags: [chemotherapy, targeted]
  introduction: Somewhere else to rest your mind while the drip runs. Keep one ear free for your nurse.
  script:
    - text: You have got yourself here, and into the chair. That was your part.
      pauseSec: 3
    - text: >-
        One thing before we start. If you notice stinging or swelling near the needle, or feel breathless,
        itchy, hot, shivery or suddenly unwell, call your nurse at once. They want to know.
      pauseSec: 7
    - text: Let the chair take your weight. Let the arm rest take your arm. Your eyes can stay open.
      pauseSec: 17
    - text: >-
        There will be beeps, wheels and voices. Each of those sounds is somebody else's job. You can let it go
        past.
      pauseSec: 26
    - text: >-
        Find a part of your body that has nothing to do with any of this. An ear, perhaps, or your left knee.
        Keep it company for a few breaths.
      pauseSec: 31
    - text: >-
        Now, if you like, imagine that this is a window seat, on a slow train. Someone else is driving. The
        sounds around you are just the sounds of the carriage.
      pauseSec: 22
    - text: The backs of houses go by. A line of washing. A greenhouse. A cat on the roof of a shed.
      pauseSec: 31
    - text: The town thins into fields. Choose the season, and the weather.
      pauseSec: 38
    - text: >-
        A river comes to run beside the track. There is a heron, standing in the shallows. Then it is behind
        you.
      pauseSec: 38
    - text: >-
        If someone needs to check your name or your drip, that is only the ticket inspector. The window will
        be there afterwards.
      pauseSec: 36
    - text: >-
        Far off, there are hills, which hardly seem to move. And yet you are further along than you were.
      pauseSec: 46
    - text: >-
        Feel the chair again, and your feet. Have a sip of something, if you would like. You can look out of
        that window for as much of today's journey as you want.
      pauseSec: 2

- id: waiting-for-results
  title: Waiting for results
  type: relaxation
  minutes: 5
  helpsWith: [anxiety]
  introduction: >-
    For the days between a test and the phone call. It will not tell you that all is well. It helps you
    through the next few minutes.
  script:
    - text: >-
        Waiting is hard. Many people say it is the hardest part. You can sit for this, or walk about if
        sitting is too much.
      pauseSec: 7
    - text: >-
        I do not know what your results will say, and I will not pretend to. Your mind may be trying out every
        version, so as to be ready. That is tiring work.
      pauseSec: 11
    - text: >-
        Worrying cannot alter the result. Neither can taking a break from worrying. It is safe to put it down
        for a moment.
      pauseSec: 16
    - text: Press your feet lightly into the floor, and then stop pressing. Let out one long breath.
      pauseSec: 16
    - text: >-
        Now tell yourself a few things that you do know. What day it is. Which room you are in. What the
        weather is doing.
      pauseSec: 30
    - text: >-
        When your mind runs ahead to the phone call, or the clinic door, you might say, I am not there yet. I
        am here.
      pauseSec: 38
    - text: >-
        It will run ahead again. Call it back kindly, as you would a dog you are fond of. Not there yet. Here.
      pauseSec: 40
    - text: >-
        When the news comes, there will be people whose job is to explain it, and to talk about what follows.
        You could think of someone you would like beside you.
      pauseSec: 21
    - text: >-
        You need not get through the whole wait at once. Choose something for the next half hour. Something
        ordinary, that uses your hands.
      pauseSec: 16
    - text: Then go and begin it, gently.
      pauseSec: 2

- id: stillness-for-radiotherapy
  title: Stillness for radiotherapy
  type: relaxation
  minutes: 4
  helpsWith: [anxiety]
  therapyTags: [radiotherapy]
  introduction: >-
    Practise at home or in the waiting room, so that you have somewhere to put your mind on the treatment
    couch.
  script:
    - text: >-
        This is a rehearsal, to remember when you are on the treatment couch. Leave your arms wherever they
        are comfortable. On the day, any instructions about your position or your breathing come first.
      pauseSec: 8
    - text: >-
        There are two ways of keeping still. One is to grip. The other is to settle, like a pebble on the bed
        of a stream.
      pauseSec: 13
    - text: Feel the places where your weight goes down. Your heels. Your hips. The back of your head.
      pauseSec: 20
    - text: >-
        Imagine the staff lining you up. You let them move you. Then they step outside, where they can still
        see and hear you. You can signal to them at any time.
      pauseSec: 15
    - text: >-
        The machine hums, and moves around you. Let that be the water, passing over. You are the pebble.
      pauseSec: 30
    - text: If there is an itch, or an ache, go round your three places again. Heels. Hips. Head.
      pauseSec: 30
    - text: Light ripples above you. Nothing is asked of a pebble.
      pauseSec: 25
    - text: >-
        The humming stops. The door opens, and someone says your name. That is one more done. Move your
        fingers, and come back to where you are.
      pauseSec: 2

- id: when-you-feel-queasy
  title: When you feel queasy
  type: relaxation
  minutes: 4
  helpsWith: [nausea]
  introduction: >-
    A steady point to look at and light, easy breaths. It goes alongside the sickness treatment from your care
    team.
  script:
    - text: >-
        Sit fairly upright, with your head supported. Loosen anything tight at your waist. Let in some fresh
        air, if you can.
      pauseSec: 10
    - text: >-
        Keep your eyes open, and find something across the room that is completely still. A door handle, or
        the corner of a picture. Rest your gaze there.
      pauseSec: 17
    - text: >-
        Take light, easy breaths. Big ones are not needed. Let each one leave slowly, through slightly open
        lips.
      pauseSec: 22
    - text: Unclench your hands. Let your throat and your tongue be soft.
      pauseSec: 20
    - text: >-
        The sick feeling tends to claim all your attention, but it is not everywhere. Notice your heels, or
        your elbows. They are not queasy. Stay there for a while.
      pauseSec: 27
    - text: >-
        Think of a clear, frosty morning. Nothing moves. The air is clean, and smells of nothing at all.
      pauseSec: 27
    - text: Still point. Cool air. Slow breath out.
      pauseSec: 22
    - text: >-
        When you move, move slowly, and try a small sip of water. If you are being sick, or cannot keep drinks
        down, call your care team now. Tell them too if the feeling keeps returning.
      pauseSec: 2
