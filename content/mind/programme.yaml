- id: finding-your-anchor
  title: Finding your anchor
  type: course_unit
  courseNo: 1
  weekNo: 1
  minutes: 5
  helpsWith: [anxiety]
  introduction: Try three places to rest your attention, and choose the one that suits you.
  lesson: >-
    After a diagnosis, the mind spends a lot of time away from home. It goes back to the day you were told,
    and forward to the next scan. That is what minds do when something matters. It is also exhausting.


    Mindfulness is the skill of noticing where your attention has gone and bringing it back to something that
    is happening now. We call that something an anchor. You do not need to empty your mind, sit on the floor
    or feel calm.


    Many teachers use the breath, but after breast surgery or radiotherapy the chest may be the last place you
    want to be. Sounds, or the feeling of being supported, work just as well. This programme does not treat
    cancer. It offers ways to live through it with a little more steadiness. If a practice ever brings panic
    or upsetting memories, stop and talk to your care team.
  suggestion: >-
    Once a day, while the kettle boils, rest your attention on your anchor. When the kettle clicks off, you
    have finished.
  script:
    - text: >-
        Welcome. Sit or lie in any way that is comfortable. Your eyes can be open or closed, and you can stop
        at any time.
      pauseSec: 6
    - text: We are going to try three anchors, the way you might try three chairs. There is no correct one.
      pauseSec: 3
    - text: The first is sound. Let your attention rest on whatever you can hear.
      pauseSec: 33
    - text: >-
        The second is contact. Feel where your body meets the chair, the bed, or the floor. Pick one clear
        spot.
      pauseSec: 33
    - text: >-
        The third is the breath, if you want to try it. Notice the air at your nose, coming in cool, and going
        out warmer.
      pauseSec: 33
    - text: Which of the three was easiest to be with? Go back to that one now.
      pauseSec: 36
    - text: >-
        By now, your mind may have wandered. A boat at anchor drifts too. Then the rope draws tight, and it
        comes gently round.
      pauseSec: 42
    - text: Drifting, noticing, coming back. That is all there is to it.
      pauseSec: 30
    - text: >-
        Let your attention widen to the room. You have an anchor now. You can choose a different one on any
        day that you need to.
      pauseSec: 2

- id: leaving-autopilot
  title: Leaving autopilot
  type: course_unit
  courseNo: 1
  weekNo: 2
  minutes: 5
  helpsWith: [brain_fog]
  introduction: Give your full attention to one ordinary object. Have a key, a leaf or a spoon to hand.
  lesson: >-
    You can get dressed, travel to the hospital and sit down in the waiting room without being there for any
    of it. Autopilot is useful, and in the first weeks after a diagnosis it may be what carries you through.


    The trouble is that while your hands get on with the day, your mind is free to go round its worries. Whole
    weeks can seem to contain nothing but cancer, even though they also held warm water, a neighbour's dog and
    a good joke.


    The way out is curiosity, and it works best on small things. When you really look at something, you are in
    the present without having to try. If treatment has left your concentration patchy, a few seconds at a
    time is enough.
  suggestion: >-
    Choose one thing that you do every day, such as washing your hands or opening the curtains. This week, do
    it as though it were new to you.
  script:
    - text: >-
        Find a small object. A key, a leaf, or a spoon. Nothing sharp, and nothing to do with treatment. Put
        it in your hand, or on your lap.
      pauseSec: 14
    - text: Spend a few moments with your anchor.
      pauseSec: 25
    - text: >-
        Now look at the object, as if it had been dug up, and nobody knew what it was for. What shape is it?
        Where does the light catch?
      pauseSec: 33
    - text: Turn it over. Look for a mark or a scratch that no other one has.
      pauseSec: 30
    - text: Feel its weight, and its temperature. If your fingertips are numb, try it against your wrist.
      pauseSec: 33
    - text: Does it make a sound, if you tap it, or rub it?
      pauseSec: 22
    - text: >-
        You may be thinking that this is silly, or remembering where it came from. Notice that those are
        thoughts. The object is still here.
      pauseSec: 39
    - text: Find one last thing about it that you did not know five minutes ago.
      pauseSec: 25
    - text: >-
        Put it down. It was just as detailed yesterday. The only new ingredient was you, paying attention.
      pauseSec: 2

- id: meeting-the-body-again
  title: Meeting your body again
  type: course_unit
  courseNo: 1
  weekNo: 3
  minutes: 6
  helpsWith: [anxiety]
  introduction: >-
    Visit the parts of your body that feel easy, and decide for yourself how much further to go.
  lesson: >-
    Your body has been examined, measured and talked about. It may look or feel different, and you may feel
    that it let you down. Many people cope by living from the neck up for a while.


    There is a cost to staying away. The body is where you first notice that you are tired, thirsty or tense,
    and it is also where you feel comfort. This week is about visiting again, on your own terms.


    Noticing is different from checking. Checking asks whether something is wrong. Noticing asks only what it
    is like. Think of traffic lights: green places are easy to be with, amber places are uncomfortable but
    manageable, and red places are too much for now. We stay mostly with green. If you do notice a new
    symptom, write it down and tell your care team.
  suggestion: >-
    When you wash or put on cream, choose one green place and feel the touch there for three breaths.
  script:
    - text: >-
        Get comfortable, and find your anchor. If panic or upsetting memories come at any point, open your
        eyes, look around, and stop.
      pauseSec: 21
    - text: >-
        We are going to make a map. Green for places that are easy to be with. Amber for those that are
        harder. Red for not today.
      pauseSec: 6
    - text: Start at your feet. Stay for a moment, and see which colour they are.
      pauseSec: 26
    - text: Now your legs. If they are green, linger. If not, move along.
      pauseSec: 30
    - text: Your hips, and your back.
      pauseSec: 30
    - text: Your hands, and your arms. Each side may have its own colour.
      pauseSec: 30
    - text: >-
        The next place is the chest. You can call it red from here, without going any closer. Or you can visit
        for one breath, and leave. Either is a good choice.
      pauseSec: 19
    - text: Now your face, and your head.
      pauseSec: 26
    - text: Look over your map, and go to the greenest place on it. It may be very small. Settle in there.
      pauseSec: 37
    - text: >-
        What is it like, when a part of you is simply all right? Warm, perhaps. Quiet. Easy to overlook.
      pauseSec: 40
    - text: >-
        This is your body too. The map will be different another day, and you will still be the one who
        decides where to go. Move a little, and come back to the room.
      pauseSec: 2

- id: a-pause-you-can-carry
  title: A pause you can carry
  type: course_unit
  courseNo: 1
  weekNo: 4
  minutes: 4
  helpsWith: [anxiety]
  introduction: >-
    Learn a three-step pause that fits into a corridor, a car park or the moment before you open a letter.
  lesson: >-
    So far you have practised in quiet moments. But the times when you most need steadiness are rarely quiet:
    your name is called, a hospital number lights up your phone, someone says the wrong thing.


    This week's practice is small enough to take along. It has three steps: notice, anchor, choose. You notice
    what is going on in you. You rest on your anchor for a few breaths. Then you choose what to do next.


    The pause is not meant to make a feeling go away. You may be just as nervous afterwards, and still
    remember the question you wanted to ask. It is easiest to find in a hard moment if you have used it in
    plenty of easy ones.
  suggestion: >-
    Pick a door that you go through every day. Each time, pause there: notice, anchor, choose. Then try it
    once before an appointment or a phone call.
  script:
    - text: >-
        We will go through the pause twice. Once slowly, and once at the speed of real life. Keep your eyes
        open, if you like.
      pauseSec: 6
    - text: >-
        First, notice. What is going through your mind? What mood is here? What is your body doing? A word for
        each is enough.
      pauseSec: 37
    - text: >-
        Second, anchor. Go to your sound, your point of contact, or your breath. Let everything else wait
        outside.
      pauseSec: 46
    - text: >-
        Third, choose. What would help in the next minute? It might be to carry on, to sit down, or to ask
        someone to say that again.
      pauseSec: 28
    - text: Now imagine a mildly awkward moment. You are in a waiting room, and the clinic is running late.
      pauseSec: 15
    - text: Notice.
      pauseSec: 6
    - text: Anchor.
      pauseSec: 9
    - text: Choose.
      pauseSec: 7
    - text: That took less than half a minute, and nobody could have seen it.
      pauseSec: 9
    - text: >-
        You have reached the end of the first course. You have an anchor, a way back to your senses, a map,
        and a pause. None of them weighs anything.
      pauseSec: 2

- id: thoughts-are-not-forecasts
  title: Thoughts are not forecasts
  type: course_unit
  courseNo: 2
  weekNo: 1
  minutes: 6
  helpsWith: [anxiety, low_mood]
  introduction: Take one step back from a worrying thought, without having to prove it wrong.
  lesson: >-
    The nurse leaves a message asking you to ring back. Before you have found the number, your mind has
    written the rest of the story, and your stomach believes every word. Then it turns out that she wanted to
    move an appointment.


    Minds fill gaps, and under threat they fill them with the worst. With cancer, you cannot always tell
    yourself that a fear is far-fetched. But even a thought about something possible is still a thought. It is
    not news, and having it does not make it more likely.


    This week you practise seeing a thought as something your mind is doing. You do not argue with it or
    replace it with a cheerful one. If it contains a real question, write that down for your care team.
  suggestion: >-
    Give your most frequent worry a title, like a radio programme. When it comes on, say its name to yourself
    and go back to what you were doing.
  script:
    - text: Settle, and spend a little time with your anchor.
      pauseSec: 34
    - text: >-
        Bring to mind a thought that has been nagging you. Choose a middling one, not the biggest. Perhaps, I
        will never catch up. Or, I am being a nuisance.
      pauseSec: 18
    - text: Say it to yourself, as if it were simply true. Notice what your body does.
      pauseSec: 16
    - text: Now say it again, with these words in front. I am having the thought that.
      pauseSec: 21
    - text: And once more, beginning like this. I notice that my mind is telling me.
      pauseSec: 21
    - text: >-
        The words are the same. But you may be standing in a slightly different place. On the bank, rather
        than in the stream.
      pauseSec: 18
    - text: >-
        Set the thought on a leaf, and let the water take it at its own speed. When another comes, give it a
        leaf too.
      pauseSec: 53
    - text: Some leaves get stuck, and circle. You do not need to poke them with a stick.
      pauseSec: 46
    - text: >-
        If you find you have been swept along, climb out, and sit down again. The bank is always just there.
      pauseSec: 42
    - text: >-
        Return to your anchor, and then to the room. The stream will go on running. You need not follow
        everything it carries.
      pauseSec: 2

- id: making-room-for-feelings
  title: Making room for feelings
  type: course_unit
  courseNo: 2
  weekNo: 2
  minutes: 6
  helpsWith: [anxiety, low_mood]
  introduction: Name a feeling, find it in your body and stay beside it for a short while.
  lesson: >-
    Fear, anger, grief, envy of healthy people, nothing at all: any of these can come with breast cancer,
    sometimes in a single morning. None of them is the wrong response, and none of them makes cancer grow.


    Pushing a feeling away is sometimes just what is needed. Doing it all day takes strength, like holding a
    door shut. Often a feeling that is let in, and called by its name, turns out to move and change.


    We go a little at a time, moving between the feeling and your anchor. You are in charge of the door. If
    feelings are overwhelming, or low mood lasts more than two weeks, tell your care team, who can arrange
    support. If you have thoughts of ending your life, call them or a crisis line now. If you might act on
    those thoughts, call the emergency services.
  suggestion: >-
    Once a day, finish the sentence "Here is…" with the name of a feeling. You do not need to do anything
    about it.
  script:
    - text: Begin with your anchor. Get to know it well, because we will come back to it several times.
      pauseSec: 35
    - text: >-
        Now ask what feeling is around today. If there is a very large one, choose a smaller one beside it. If
        it becomes too much, open your eyes, and stop.
      pauseSec: 21
    - text: >-
        See if it has a name. Here is worry. Here is sadness. Here is irritation. Or, here is blankness.
      pauseSec: 21
    - text: >-
        Does it live somewhere in your body? The throat, perhaps, or the stomach. If that is a place you would
        rather not go, just stay with the name.
      pauseSec: 25
    - text: Now back to your anchor.
      pauseSec: 30
    - text: >-
        If you are willing, return to the feeling. Imagine it has come in from the rain. You do not have to
        like this visitor. You are only letting it sit down.
      pauseSec: 35
    - text: >-
        It may be here because something matters to you. You could ask what that is, and not hurry the answer.
      pauseSec: 35
    - text: Back to your anchor again.
      pauseSec: 30
    - text: Look once more. Is the feeling larger, smaller, or just different? Any of those is fine.
      pauseSec: 23
    - text: >-
        You sat with it, and you are still here. Look around, and find three ordinary things. Then do
        something comforting, however small.
      pauseSec: 2

- id: living-with-not-knowing
  title: Living with not knowing
  type: course_unit
  courseNo: 2
  weekNo: 3
  minutes: 6
  helpsWith: [anxiety]
  introduction: Sort what you can act on from what nobody can know yet, and find somewhere steady to stand.
  lesson: >-
    Will it work? Will it come back? How long will it stay under control? These are reasonable questions, and
    often nobody can answer them for certain. The mind keeps trying anyway: searching late at night, checking,
    asking for reassurance. The relief tends to be short.


    It helps to sort worries into two kinds. Some have a next step, such as reporting a symptom or asking what
    a result means. Take that step. Others have no step today, however long you think about them.


    For the second kind, the practice is to admit that you do not know, and to turn back to the day that you
    do have. Expect the questions to get louder around scans and anniversaries. That is not a setback.
  suggestion: >-
    When a worry returns, ask whether there is a step that you can take today. If so, write it down. If not,
    say "not known yet" and find your anchor.
  script:
    - text: Take a position that feels stable, and find your anchor.
      pauseSec: 29
    - text: Let one unanswered question come to mind. You need not go into it. Just read its label.
      pauseSec: 15
    - text: >-
        Ask whether there is something to be done about it today. If there is, promise yourself to write it
        down afterwards.
      pauseSec: 17
    - text: >-
        Whatever is left over, try saying this. I do not know yet. Notice the itch to go and find out. Let it
        itch.
      pauseSec: 32
    - text: >-
        Now picture an old tree, standing by itself in a field. Its roots go out as widely as its branches.
      pauseSec: 24
    - text: If you like, be the tree. Feel your weight going down, through the seat, into the ground.
      pauseSec: 34
    - text: >-
        Mist lies across the far side of the field. The tree cannot see what weather is coming. It never
        could. It takes today's light, and today's rain.
      pauseSec: 41
    - text: >-
        When the question blows through again, let the top branches move. Being steady includes swaying. Lower
        down, see what stays still.
      pauseSec: 49
    - text: >-
        There is much you do not know. What is one thing you do know about the rest of today, that you would
        like to be there for?
      pauseSec: 27
    - text: Feel your anchor once more, and go towards that.
      pauseSec: 2

- id: kindness-on-hard-days
  title: Kindness on hard days
  type: course_unit
  courseNo: 2
  weekNo: 4
  minutes: 5
  helpsWith: [low_mood, fatigue]
  introduction: Practise receiving the goodwill that you would offer anyone else in your position.
  lesson: >-
    There is the hard thing, and then there is what we say to ourselves about it. You are worn out, and you
    call yourself lazy. You are frightened, and you tell yourself that others have it worse. Some people
    search their past for what they did to cause the cancer. You are not to blame for it.


    Being kind to yourself is not self-pity, and it is not giving up. It means admitting that this hurts,
    remembering that many other people know how it feels, and asking what would help.


    Kindness can feel false at first, or bring tears. It is often easier to start with someone else and let
    yourself in by the side door. That is how this practice works. You do not have to feel anything special.
  suggestion: >-
    When you catch yourself saying "I should", try "What do I need?" instead. Once this week, act on the
    answer or ask someone to help with it.
  script:
    - text: >-
        Make yourself five per cent more comfortable. Another cushion, or a looser collar. That is already the
        practice.
      pauseSec: 14
    - text: >-
        Think of someone who is easy to be fond of. A friend, a child, or an animal. Picture them, just as
        they usually are.
      pauseSec: 19
    - text: >-
        Wish them well, in these words or your own. May you have comfort. May you have rest. May you have
        company when you want it.
      pauseSec: 31
    - text: >-
        Now think of the people you have seen in waiting rooms. The one with the scarf. The one pretending to
        read. You know something of what their days are like.
      pauseSec: 17
    - text: May you have comfort. May you have rest. May you have company when you want it.
      pauseSec: 31
    - text: >-
        Look along that row of chairs. There is one more person sitting there, and it is you. See that person
        as a kind stranger would.
      pauseSec: 22
    - text: >-
        There is no reason to leave this one out. May I have comfort. May I have rest. May I have company when
        I want it.
      pauseSec: 41
    - text: If that is hard to take in, leave it on the doorstep. It will keep.
      pauseSec: 27
    - text: >-
        Come back to your anchor. This is the end of the second course, and it asked a lot of you. Go gently
        for the next hour.
      pauseSec: 2

- id: noticing-what-nourishes
  title: Noticing what nourishes
  type: course_unit
  courseNo: 3
  weekNo: 1
  minutes: 5
  helpsWith: [fatigue, low_mood]
  introduction: Walk through an ordinary day and notice what gives you something back.
  lesson: >-
    When energy is short, the first things to go are often the ones that seem optional: music, the garden, a
    friend who makes you laugh. What remains is treatment and chores. Life gets narrower, and that is tiring
    in its own way.


    Some activities drain you, some restore you, and some do both. They may not be the same ones as before.
    The only way to find out is to notice how you feel during and after them.


    You cannot drop everything that drains you. But most things that nourish come in a smaller size. If the
    allotment is too much, there is a pot on the windowsill. If an evening out is too long, there is a
    ten-minute call.
  suggestion: >-
    Put one small nourishing thing in your diary on three days this week, at the time when your energy is
    usually best. Treat it as an appointment.
  script:
    - text: Rest back, and find your anchor.
      pauseSec: 28
    - text: >-
        Think of a recent, ordinary day. We will walk through it, like a gardener looking at what has had
        water, and what has not.
      pauseSec: 7
    - text: >-
        Begin with the morning. What did you do? After each thing, was there a little more of you, or a little
        less?
      pauseSec: 39
    - text: Now the middle of the day. Who did you see? What did you look at?
      pauseSec: 37
    - text: And the evening.
      pauseSec: 31
    - text: Pick out one thing that gave something back. If there was none, think of something you miss.
      pauseSec: 22
    - text: What is at the heart of it? Being outdoors? Making something? Being known?
      pauseSec: 28
    - text: >-
        Now imagine the smallest version that still has that heart in it. Small enough for a tired day. See
        yourself doing it.
      pauseSec: 37
    - text: Notice how it feels, even to imagine it. Then choose a day for it, and come back to the room.
      pauseSec: 2

- id: at-home-in-a-changed-body
  title: At home in a changed body
  type: course_unit
  courseNo: 3
  weekNo: 2
  minutes: 6
  helpsWith: [low_mood]
  introduction: >-
    Make space for what you miss, and offer your body some ordinary courtesy. You choose whether to include
    the chest.
  lesson: >-
    Scars, a different shape, lost hair, numb skin, an early menopause: treatment can change how you look, how
    you feel and how you think of yourself. Other people may say that you look well, and have no idea.


    You do not have to love your body, or be proud of your scars. You are allowed to miss what was there.
    Between loving and hating there is a lot of room, and much of it is simply getting along, as you might
    with someone who shares your house.


    This week moves attention from how your body looks to what it does and what it has been through. Go at
    your own pace. If you cannot bear to look at or touch a part of yourself, or closeness has become
    difficult, your breast care nurse will have heard it before and can help.
  suggestion: >-
    Do one thing each day purely for your body's comfort: soft clothes, hand cream, a few minutes of fresh
    air. Notice it while it is happening.
  script:
    - text: >-
        Get comfortable, with a cover over you if you like. Find your anchor. You can return to it, or stop,
        whenever you wish.
      pauseSec: 27
    - text: Begin with your feet and legs. Think of somewhere they once took you, that you were glad to go.
      pauseSec: 30
    - text: Now your hands. Think of something they know how to do, without being told.
      pauseSec: 30
    - text: Your eyes and ears. Something they brought you this week.
      pauseSec: 27
    - text: >-
        In a moment, I will invite you towards a place that has changed. That may be your chest, or somewhere
        else. You can stay with your hands instead. If panic or memories rise, open your eyes, and stop.
      pauseSec: 7
    - text: >-
        If you wish, let your attention rest near that place. No need to touch, or to picture it. Just sit
        nearby, as you would beside a bed.
      pauseSec: 30
    - text: If there is something you miss, you can say so.
      pauseSec: 30
    - text: You might add, you have been through a lot. So have I. We can take our time.
      pauseSec: 37
    - text: >-
        Now feel the whole of you, from the soles of your feet to the top of your head. The changed places,
        and the many that are just as they were.
      pauseSec: 42
    - text: >-
        A house can be altered, and slowly become home again. Move your fingers, and look around when you are
        ready.
      pauseSec: 2

- id: being-with-other-people
  title: Being with other people
  type: course_unit
  courseNo: 3
  weekNo: 3
  minutes: 6
  helpsWith: [anxiety, low_mood]
  introduction: Stay in touch with what you need while you are with someone else, and rehearse saying it.
  lesson: >-
    Illness rearranges the people around you. Some come closer, some vanish, and some tell you about a cousin
    who had the same thing. You may find yourself comforting them, or saying "fine" because the true answer is
    too long.


    Most people want to help and do not know how. They guess, and often guess wrong. A clear, small request is
    usually a relief to them: a lift on Tuesday, a walk with no cancer talk, ten minutes of listening without
    advice.


    Mindfulness helps by giving you a moment before the automatic answer. In that moment you can find out what
    you want to say. That includes "I would rather not talk about it today". You do not owe anyone your news.
  suggestion: >-
    Make one clear request, or say one kind no. Before you speak, feel your anchor for a single breath.
  script:
    - text: Settle in, and find your anchor.
      pauseSec: 30
    - text: >-
        Bring to mind someone who cares about you, and who does not always get it right. Choose a person you
        feel safe with.
      pauseSec: 19
    - text: >-
        Imagine them sitting across from you. They tilt their head and ask, how are you? Notice the answer
        that jumps up first.
      pauseSec: 19
    - text: Let it wait. Feel your anchor. How are you, really?
      pauseSec: 33
    - text: >-
        Now look at them. They may be frightened too, and short of words. You can see that, without having to
        fix it.
      pauseSec: 30
    - text: What would you like from this person? More of something, or less?
      pauseSec: 33
    - text: Put it in one plain sentence. You might begin, it would help me if. Or, today I would rather.
      pauseSec: 30
    - text: >-
        Imagine saying it, in a level voice. Leave off the apology at the end. Notice how it feels to have
        said it.
      pauseSec: 35
    - text: You cannot choose how they reply. You have given them a chance to know you better.
      pauseSec: 19
    - text: Let them go on their way, and enjoy having the room to yourself for a moment.
      pauseSec: 24
    - text: When you are ready, come back to your day. Keep the sentence somewhere handy.
      pauseSec: 2

- id: what-matters-from-here
  title: What matters from here
  type: course_unit
  courseNo: 3
  weekNo: 4
  minutes: 7
  helpsWith: [low_mood, anxiety]
  introduction: Look back over the programme, sit in a longer silence and choose what to take with you.
  lesson: >-
    People may expect you to go back to normal, or to emerge wiser and transformed. You do not have to do
    either. Whether your treatment has ended or is going to continue, the question is a more modest one: what
    do you want your days to have in them?


    A goal can be blocked by a bad week. A direction cannot. If you care about being a loving grandparent, or
    about making things, there is some way of facing that direction even from the sofa.


    This is the last unit. You will forget to practise, sometimes for months, and that is no different from
    your mind wandering for a minute. You notice, and you come back. Every unit stays open for you to use
    again.
  suggestion: >-
    Write a short note for a hard day: your anchor, the practice that helped most, one person to ring and one
    thing that matters to you. Keep it where you will find it.
  script:
    - text: Take your position. By now, you know what suits you. Find your anchor.
      pauseSec: 39
    - text: >-
        Imagine you have been walking uphill, and have come to a place where you can turn round. There is the
        way you came. You did not choose this road, but you have travelled it.
      pauseSec: 27
    - text: >-
        Somewhere back there, you learned to pause. To watch a thought go by. To let a feeling sit down. Which
        of these has helped you most?
      pauseSec: 34
    - text: >-
        Now turn, and look ahead. The path goes over a rise, and you cannot see all of it. Nobody can. But you
        can choose which way to face.
      pauseSec: 17
    - text: >-
        Ask yourself, what do I want to give my attention to? Let the answer be as ordinary as it likes.
      pauseSec: 42
    - text: What would one step in that direction look like, this week, with the energy you really have?
      pauseSec: 34
    - text: >-
        Now let the questions go. I will be quiet for a while. You know what to do when your mind wanders.
      pauseSec: 92
    - text: Drifting, noticing, coming back.
      pauseSec: 43
    - text: >-
        This is the end of the programme. Thank yourself for turning up, in whatever state you did. The next
        moment is always a place where you can begin again.
      pauseSec: 2
