- id: fatigue
  sideEffect: Fatigue
  profileSideEffect: fatigue
  linkedSideEffects: [fatigue]
  explanation: Cancer fatigue is a deep tiredness that sleep does not fix, and it is the most common side effect of all. It is not laziness. Odd as it sounds, a little regular movement is one of the best ways to ease it.
  selfHelp:
    - Go for a short, easy walk, even five minutes.
    - Choose the one thing that matters today and do it when you have most energy.
    - Eat small, regular meals and keep drinking.
  homeRemedies:
    - Sit in daylight in the morning.
    - Nap for no more than half an hour, early in the afternoon.
    - Freeze spare portions on better days.
  behaviour:
    - Rest before you run out, even on good days.
    - Sit down to shower, dress or chop vegetables.
    - Give people who offer help a specific job.
  callTeamIf:
    - Tiredness is suddenly much worse.
    - You are also breathless, dizzy or pale.
    - You spend most of the day in bed.
  followUp:
    question: How much can you do today?
    answers:
      - label: The basics, with rests
        redFlagTopicId: null
      - label: I am too weak to get up
        redFlagTopicId: severe-weakness
      - label: I am also breathless
        redFlagTopicId: cough-or-breathlessness
      - label: I also feel shivery or ill
        redFlagTopicId: chills
  keywords:
    - $tired
    - no/zero/low/lack/little/not/lost ... energy/stamina/strength
    - energy + gone/low/level/none/sapped/floor
    - sleepy/drowsy/=weak/=weakness/zombie/nap/napping
    - sleep all day/time
    - running on empty/fumes
    - run down
    - cant keep eyes open
    - cant stay awake
    - battery + flat/empty ! phone/car/laptop
    - $leg/limbs/body + lead/heavy/concrete/cement
    - hit by bus/truck/train
    - off sofa/couch ! $dizzy/wobbly/when
    - done in
    - keep falling asleep
    - energy/stamina ! bill/supplier ?
    - everything/shower/stairs + effort/exhausting/marathon/mountain
    - get up and go
    - wading/walking/swimming through treacle/mud/molasses/concrete/quicksand/syrup/glue/sand/cement
    - no/not ... oomph/puff/go/pep + left/in/any
    - nothing/no ... in the tank
    - cream crackered
    - =bushed/=whacked/=wrecked/=pooped ! money/day/hours/not
    - hit a wall
    - lie/lying down + after/need
    - bed + all day
    - plug + pulled
    - bone/dog/dead tired
    - dead on my feet
    - $tired + sleep/slept/rest + even/despite/matter/still
    - sleep/sleeping too much
    - sleep/sleeping + 11/12/13/14/15/16/twelve hours
    - only/just want to sleep
    - $tired all the time
    - wet rag/dishcloth
    - im/feel =spent/=beat
    - $tired + after/by + shower/lunch/lunchtime/noon/walk/stairs/shopping
    - wipes/wears/takes/knocks ... me out
    - takes ... out of me
    - out of steam/juice/gas/spoons
    - tank + empty
    - drag/dragging $oneself
    - flagging/flaked/drooping/dozing/snoozing ! face/$mouth/$eye
    - sofa/couch/settee + $all_day/live/glued
    - no get up
    - floors/flattens/flattened/floored me
    - batteries/battery + my + drained/recharge/run ! phone/car/laptop
    - wake/woke/waking + $tired/unrefreshed + up/still/feeling
    - sleep/slept + nine/ten/9/10 hours + $tired/still
    - unrefreshed/unrested
    - sleep/rest + not help/fix/touch/refresh
    - could sleep standing/anywhere/for
    - nothing left by/after
    - cant get/make/last through the day
    - no/little reserves/endurance
    - conk/crash/crashing + afternoon/lunch/noon/early
    - groggy/somnolence/burnout/sleepiness/torpor/lifeless/=slowed ! hair/$stool
    - $lack energy/stamina/pep/vitality/vigour/vigor/endurance/strength
    - burnt/burned/tuckered out
    - sleep/sleeping ... more/loads/lots/constantly/excessively ! cant/no/not/need/want/get
    - excessive/lots/constant ... sleep/sleeping ! trouble/problem/need/lack/lost/losing
    - all i/she do/does/did/want/wants/wanted + sleep
    - want/need/urge/desire to sleep + constant/always/day/afternoon/just
    - sleep/sleeping/asleep + during/in/through ... day/daytime/afternoon ! cant
    - hypersomnia/oversleep/oversleeping/overslept/sedated
    - force/drag/haul ... out of bed
    - $cannot ... get/getting up/going in morning
    - not want to get out of bed
    - most/half/lot + day/time + in bed
    - need/needing rest/breather/nap/sit + after
    - listless/enervated
    - sleep/slept nine/ten/eleven/9/10 hours
    - =finishes/knackers/shatters me
    - no/out spoons
    - yawn/yawning
    - run/ran ... marathon + feel/like
    - does/did me in
    - =rest/=resting/=slow/=heavy + $all_day/always/need/want ?
  sources:
    - 'Macmillan Cancer Support: Managing symptoms of fatigue. https://www.macmillan.org.uk/information-and-support/lymphoma/lymphoma-hodgkin/coping/side-effects-and-symptoms/tiredness/tips-manage-symptoms-fatigue.html'
    - 'Macmillan Cancer Support: Tips to manage fatigue. https://www.macmillan.org.uk/cancer-information-and-support/stories-and-media/blogs/tips-to-manage-fatigue'

- id: insomnia
  sideEffect: Trouble sleeping
  profileSideEffect: sleep_disorders
  linkedSideEffects: [sleep_disorders]
  explanation: Worry, flushes, pain and some medicines all break up sleep. Bad nights are miserable, but sleep can be relearned, and a steady routine does more than trying harder.
  selfHelp:
    - Go to bed only when you feel sleepy.
    - If you are still awake after about 20 minutes, get up and do something quiet.
    - Write down tomorrow’s worries earlier in the evening.
  homeRemedies:
    - Have a warm bath an hour or two before bed.
    - Make a warm drink without caffeine.
    - Listen to a relaxation session in the dark.
  behaviour:
    - Get up at the same time every day.
    - Have your last coffee by lunchtime.
    - Keep the bedroom cool and dark, with the clock turned away.
  callTeamIf:
    - Poor sleep has gone on for weeks.
    - Pain, sweats or worry keep waking you.
    - You are too sleepy to drive safely.
  followUp:
    question: Is one of these keeping you awake?
    answers:
      - label: No, none of them
        redFlagTopicId: null
      - label: Back pain
        redFlagTopicId: back-pain
      - label: Breathlessness when I lie down
        redFlagTopicId: cough-or-breathlessness
      - label: Thoughts of ending my life
        redFlagTopicId: suicidal-thoughts
  keywords:
    - insomnia/sleepless/sleeplessness
    - sleep/slept
    - $cannot/not/no/poor/bad/broken/wont/never ... sleep/slept/asleep
    - wide/lie/lying/lay/still/keep/kept ... awake
    - awake
    - keep/kept waking
    - wake/woke + night/early/=am/hour
    - tossing/toss and turning/turn
    - up all/half night
    - cant drop/nod/drift/switch off
    - hours a/per night
    - up/awake at 1/2/3/4/5/two/three/four
    - up/awake + small/early hours
    - staring/stare at ceiling
    - watching/watch the clock
    - counting sheep
    - not ... wink
    - restless/bad/broken/terrible nights ! sweat
    - wake/waking/woke + cant ... back
    - nightmares
    - night + cant rest/settle
    - sleep + hours + only/barely/two/three/2/3/4
    - shuteye/kip + no/cant/not/any
    - eyes ping/pop/pinged open
    - up/awake + till/until + dawn/morning/2/3/4/5
    - cant get/go back off/over
    - night + long/endless/drag + awake/lie/lying
    - wide eyed + night
    - body clock
    - not ... decent/good/proper/full night
    - mind/brain/thoughts/head + wont/not stop/switch/settle/shut/quiet + night/bed/bedtime
    - every hour + clock/night ! $urine/$toilet
    - bedtime/=nights ?
    - nod/drop/drift/doze/get off + hours/ages/forever/long/takes/struggle ! $toilet/bus/sofa
    - takes/took ... fall/get asleep/sleep
    - wake/waking/woke + frequently/often/repeatedly/constantly/times
    - restless/disturbed/interrupted/disrupted/fitful/light/erratic/broken sleep
    - =wakefulness/=wakeful/awakenings
    - vivid/bad/weird/strange/crazy/disturbing =dreams
    - $lack sleep
    - keep/keeps/keeping/kept me up
    - surviving/running/living/managing on two/three/four/five/2/3/4/5 hours
    - shut eye
    - wake/woke/waking at $number/two/three/four/five/dawn
    - fall/get/stay asleep + how/faster/help/quicker
    - light/poor/bad sleeper
    - lie/lying/lay there + hours
    - two/three/four/2/3/4 hours last night
  sources:
    - 'Cancer Research UK: Difficulty sleeping (insomnia). https://www.cancerresearchuk.org/about-cancer/coping/physically/difficulty-sleeping'

- id: brain-fog
  sideEffect: Brain fog
  profileSideEffect: brain_fog
  linkedSideEffects: [brain_fog]
  explanation: Many people find it harder to remember, focus or find words during and after treatment. Tiredness, stress and hormone changes add to it. For most, it lifts gradually.
  selfHelp:
    - Do one thing at a time.
    - Keep lists and reminders in a single place.
    - Save tricky tasks for your clearest time of day.
  homeRemedies:
    - Give keys and glasses a bowl by the door.
    - Clear your head with a short walk outside.
    - Enjoy a puzzle, a craft or some music, without testing yourself.
  behaviour:
    - Keep to a simple daily routine.
    - Bring someone to appointments, or ask for notes.
    - Protect your sleep.
  callTeamIf:
    - It is getting worse instead of better.
    - It affects your safety or your work.
    - You also have headaches or feel unsteady.
  followUp:
    question: How did it start?
    answers:
      - label: Gradually, with forgetfulness
        redFlagTopicId: null
      - label: Suddenly, and I feel confused
        redFlagTopicId: sepsis-signs
      - label: Suddenly, with trouble speaking
        redFlagTopicId: stroke-signs
  keywords:
    - brain fog
    - chemo brain/fog/head
    - chemobrain/brainfog/forgetful/forgetfulness/scatterbrained/scatty/muddled
    - fog/foggy/fuzzy/woolly/hazy ! weather/outside/road
    - memory ! phone/card/laptop/foam
    - concentrate/concentration/focus
    - =forget/=forgetting ! password
    - $cannot/not remember/concentrate/focus ! password/login
    - cant think
    - think/thinking straight/clearly
    - find/finding/lose/losing/forget/mixing ... words/names/keys
    - train of thought
    - brain/head/mind + mush/sieve/blank/slow/cotton/scrambled/porridge
    - brain not/wont work
    - =forgot + why/what/name/word/again
    - cant/$cannot follow ... conversation/plot/book/recipe/tv/programme
    - feel + stupid/thick/dumb/dim/dopey/spaced/spacey
    - read/reading ... same page/line/sentence/paragraph
    - tip of tongue
    - words + escape/wrong/gone/missing ! $sudden
    - not as sharp
    - dementia/multitask/absentminded
    - absent minded
    - keep losing/misplacing/repeating
    - brain ?
    - losing my marbles/mind
    - brain/head/mind + treacle/soup/fuzz/wool/fluff/mud/sludge/jelly/cloudy/fried/swiss/buffering/muzzy
    - lose/losing/lost ... thread/track
    - walk/walked/go into ... room + why/what/forget
    - names/words + slip/vanish/disappear/fail
    - cant take/taking ... in + information/anything/things/read
    - put/left/found + keys/phone/kettle/remote + fridge/freezer/oven
    - left ... hob/stove/oven/gas/tap on/running
    - ditzy/dozy/scatterbrain/muzzy/befuddled/airhead
    - nothing sticks/sinks
    - mentally slow/dull/sluggish
    - cant retain
    - put/found + milk/butter/cheese + cupboard/dishwasher/oven
    - $cannot ... sums/maths/math/spell/decide/decisions/plan/process/recall/learn
    - forgot/forgotten ! password/$medicine/login/birthday ?
    - cognitive/cognition/haze/daze/spacey/spacy/amnesia/distracted
    - cloudy/slow/fuzzy/foggy/unclear/muddy thinking/thoughts/mind/head/brain
    - $lack ... clarity/concentration/focus/attention/memory/recall/alertness/sharpness
    - attention span
    - word finding/recall/retrieval
    - senior moments
    - =spaced/=spacing/=zoned/=zoning/zone out
    - $cannot think/thinking
    - hard/difficult/tough time focusing/concentrating/remembering/thinking
    - thoughts/head/mind/brain + jumbled/cluttered/muddle
    - slow/delayed/ages/longer + process/processing
    - staring into space
    - hold/keep/pay/paying attention
    - names/words/things + fall/drop/slip/go out + head/mind
    - mental + clutter/slowness/block/dullness/fatigue/fuzziness
    - memory + lapse/loss/problem/gap/shot/terrible/poor/bad/short
    - cant hold/keep/finish thought/thoughts
    - reread/rereading
    - call/called/calling + wrong name
    - goldfish + memory/brain/like/attention
    - names/words escape
    - =thinking + slow/slower/hard/effort/sluggish
    - sums/maths/spelling/decisions + $cannot
    - cant take things in
    - mix/mixing/muddle up + dates/days/names/words/appointments
    - slow on uptake
    - lost/lose word/words/thread
    - cant keep track
    - cant hold + in head
    - lists/notes/reminders for everything
  sources:
    - 'National Cancer Institute: Memory or concentration problems and cancer treatment. https://cancer.gov/about-cancer/treatment/research/understanding-chemobrain'

- id: anxiety
  sideEffect: Anxiety
  profileSideEffect: anxiety
  linkedSideEffects: [anxiety]
  explanation: Worry is a natural response to cancer, and often peaks around scans and results. You may feel it in your body as much as your thoughts. It can be eased, and you do not have to manage it alone.
  selfHelp:
    - Breathe out slowly, a little longer than you breathe in.
    - Name five things you can see, and feel your feet on the floor.
    - Say the worry aloud to someone you trust.
  homeRemedies:
    - Wrap your hands around a warm drink.
    - Walk outside for ten minutes.
    - Tense and release your muscles, from your feet upwards.
  behaviour:
    - Give worries a set quarter of an hour each day.
    - Save questions for your team instead of searching at night.
    - Go easy on caffeine and alcohol.
  callTeamIf:
    - Worry fills most of your days.
    - You have panic attacks.
    - It keeps you from sleeping, eating or going to appointments.
  followUp:
    question: Is any of this happening now?
    answers:
      - label: No, I am worried but safe
        redFlagTopicId: null
      - label: Chest pain or pressure
        redFlagTopicId: chest-pain
      - label: A racing or uneven heartbeat
        redFlagTopicId: heart-symptoms
      - label: Thoughts of harming myself
        redFlagTopicId: suicidal-thoughts
  keywords:
    - anxiety/anxious/panic/panicky/panicking/nervous/scanxiety/stressed/stress/overwhelmed/overthinking/tense
    - panic/anxiety attack
    - worried/worry/scared/frightened/terrified/afraid/=dread/=dreading/fear/petrified ?
    - on edge
    - mind/thoughts + racing/spiralling/spinning
    - freaking out
    - cant relax/calm
    - worried sick
    - scared/worried/frightened to death
    - $afraid + scan/results/mammogram
    - =nerves ! $pain/damage
    - knot in stomach
    - butterflies
    - mind/brain/thoughts/head wont/not stop/switch/settle/shut/quiet
    - wound/worked/keyed up
    - jumpy/uneasy/fretting/fearful/apprehensive/catastrophising/doom/jitters
    - waiting + results
    - nervous wreck
    - worst case
    - cant stop thinking ! back/cancer
    - $belly + knots + $afraid
    - mind/brain/head + races/whirring/churning/overdrive/loop
    - what =ifs
    - bag/bundle of nerves
    - cant unwind/settle ! night/sleep
    - edgy/twitchy/antsy/frazzled/spiralling/spiraling/ruminating/angst
    - imagining/expecting/fearing ... worst
    - nerves + shot/shredded/frayed/bits
    - climbing the walls
    - jittery/restless/sick/shaky + before/about + scan/appointment/results/mammogram
    - mind/thoughts/head + bad/worst/scary places/things
    - fight or flight
    - imagining/picturing/expecting ... bad/terrible/awful/horrible news/things/results
    - feeling/sense of =dread/unease/foreboding
    - rapid/racing/intrusive thinking/thoughts
    - $belly + knots/butterflies + scan/results/appointment/about
    - cant switch off + $afraid
    - calm down/$oneself/nerves
    - nervy/braced
    - scared stiff
    - im/already in knots
    - quiet/calm/still/settle my mind/thoughts/nerves
    - feel wound tight
  sources:
    - 'Canadian Cancer Society: Emotions and cancer. https://www.cancer.ca/en/cancer-information/cancer-journey/recently-diagnosed/emotions-and-cancer/?region=bc'
    - 'American Cancer Society: Anxiety, fear and depression. https://www.cancer.org/treatment/treatmentsandsideeffects/emotionalsideeffects/anxiety-fear-depression-and-cancer'

- id: low-mood
  sideEffect: Low mood
  profileSideEffect: low_mood
  linkedSideEffects: [low_mood]
  explanation: Sadness and loneliness are common, during treatment and after it ends. You do not have to stay positive. If the heaviness stays for weeks, tell your team, because support really does help.
  selfHelp:
    - Pick one small thing to do today, and let that be enough.
    - Message or ring one person.
    - Speak to yourself as you would to a friend.
  homeRemedies:
    - Step into daylight, even at the door or window.
    - Have a shower and put on something comfortable.
    - Play music or a programme you used to love.
  behaviour:
    - Get up and eat at regular times.
    - Move a little each day, with company if you can.
    - Ask your nurse about counselling or a support group.
  callTeamIf:
    - You have felt low on most days for two weeks.
    - Nothing gives you pleasure any more.
    - You find it hard to look after yourself.
  followUp:
    question: Have you had thoughts of ending your life?
    answers:
      - label: 'No'
        redFlagTopicId: null
      - label: Yes, at times
        redFlagTopicId: suicidal-thoughts
      - label: Yes, and I have a plan
        redFlagTopicId: suicide-plan
  keywords:
    - depressed/depression/sad/sadness/miserable/unhappy/hopeless/lonely/loneliness/tearful/worthless/despair/grief/=isolated/gloomy
    - crying/cry/cried/sobbing/weepy
    - in tears
    - feel/felt/so/really/very/bit/im low/down/blue/flat/empty/alone/useless
    - low mood/spirits
    - mood
    - fed up
    - no/lost/not ... motivation/joy/pleasure/hope
    - not enjoy anything/things/life
    - lost/no interest in everything/anything/things/life
    - cant be bothered
    - down in dumps
    - nothing ... happy/fun/joy
    - numb/empty/dead inside
    - emotionally numb
    - cant/not cope/coping
    - black/dark cloud/dog
    - everything/life + grey/gray/bleak/dark/pointless/heavy
    - feel + low/blue/glum/numb + and/rubbish/mood ! $hands_or_feet/$body_part/iron
    - =tears/teary ! $eye
    - not want ... see/leave/do ... anyone/anything/house/people/friends
    - not care about anything
    - nobody/noone/one understands
    - rock bottom
    - dark place
    - not feel like $oneself
    - heartbroken/devastated/=upset/despondent/deflated ! $belly
    - struggling + mentally/emotionally
    - cant stop crying
    - =blues
    - nothing/cant ... cheer/lift/lifts ... up/mood/spirits
    - joy/colour/color/fun/spark/pleasure + gone/drained/out + life/everything
    - joyless/glum/morose/melancholy/downhearted/dejected/apathetic/unmotivated/weeping/blubbing/bawling ! $eye/$wound/skin
    - welling/well up + keep
    - not/nothing ... look/looking forward
    - not/cant ... smile/smiled/laugh/laughed + anymore/weeks/ages
    - going through the motions
    - under a cloud
    - spirits/morale + low/down
    - not enjoy/enjoying
    - lost interest ! sex/food/eating
    - hiding/withdrawn/withdrawing + friends/everyone/away/duvet
    - in a funk/slump/rut
    - get/getting/gets me down
    - feel blah/meh
    - feel/felt hollow/broken/defeated/lost/bleak/heavy + inside/so/just/im/i ! $body_part
    - feel hollow/defeated/bleak
    - lost my spark/sparkle/zest/smile ! sex/bedroom
    - want to hide/cry/curl
    - $lack motivation/joy/pleasure/enthusiasm/enjoyment/ambition
    - $lack interest in life/everything/anything/things/activities/hobbies
    - apathy/anhedonia/despondency/=emptiness
    - =emotions/=feelings/=emotion/emotional + blunt/dull/muted/deadened/flat/numb/numbness/dead/detached ! $body_part
    - $lack/without =emotion/=emotions/=feelings/excitement/=happiness ! $body_part
    - emotionless/indifferent/indifference/uninterested/disinterested/dispirited/demoralised
    - feel/felt nothing ! $body_part
    - feel/felt numb !! $body_part
    - cant/not feel ... happy/happiness/joy/love/pleasure/excited/=emotions
    - cant care less
    - not/stopped =caring/=care + anything/anyone/anymore/nothing
    - $cannot/not ... motivated/excited
    - nothing ... excites/interests/matters/pleases
    - no desire/wish/drive to do
    - just/so/very/gone/become/became =blah/=flat/meh ! chest/$breast/battery/tyre ?
    - heavy hearted/heart
    - life/world/everything + colourless/flat/empty/dull/drab
    - =down/=low since/lately/recently ?
    - feel sad/depressed/miserable
  sources:
    - 'American Cancer Society: Anxiety, fear and depression. https://www.cancer.org/treatment/treatmentsandsideeffects/emotionalsideeffects/anxiety-fear-depression-and-cancer'
    - 'Canadian Cancer Society: Emotions and cancer. https://www.cancer.ca/en/cancer-information/cancer-journey/recently-diagnosed/emotions-and-cancer/?region=bc'

- id: fear-of-recurrence
  sideEffect: Fear of cancer coming back
  therapyTags: [aftercare, antihormonal]
  linkedSideEffects: [anxiety]
  explanation: Almost everyone worries about cancer coming back. Check-ups, anniversaries and ordinary aches can all set it off. The fear usually takes up less room with time.
  selfHelp:
    - Notice the thought, call it a worry, and return to what you were doing.
    - Ask your team which signs matter for you.
    - Talk to someone who has been through it.
  homeRemedies:
    - Write the fear down, and beside it what you know to be true today.
    - Do something absorbing with your hands.
    - Follow a short grounding or breathing session.
  behaviour:
    - Check your body about once a month instead of every day.
    - Plan company for scan and results days.
    - Limit reading statistics and other people’s stories online.
  callTeamIf:
    - You have a symptom that is new, unexplained or does not go away.
    - Fear keeps you from sleeping or making plans.
    - You are avoiding check-ups.
  followUp:
    question: Have you noticed a change in your body?
    answers:
      - label: No, it is the worry itself
        redFlagTopicId: null
      - label: A new lump or breast change
        redFlagTopicId: new-lump
      - label: New or worsening back pain
        redFlagTopicId: back-pain
      - label: A new cough or breathlessness
        redFlagTopicId: cough-or-breathlessness
  keywords:
    - recurrence/relapse/recur/reoccur/reoccurrence
    - cancer/it/its come/coming/came/comes back + $afraid/think/will/chance
    - cancer ... back/return/returning/spread
    - $afraid + recurrence/relapse/spread/return/mets/metastasis/secondaries
    - $afraid + its/it back
    - $afraid + come/coming back
    - every $pain/niggle + cancer/think/$afraid
    - $afraid + cancer again
    - it come/coming back ?
    - check/checking ... for lumps
    - waiting for ... other shoe
    - every + $headache/$pain + mets/spread/back/tumour/tumor
    - cancer + still there/inside
    - $afraid + die/dying/death ! not
    - cancer/it + hanging over
    - $afraid + get/getting it/cancer again
    - $afraid + cancer/it + returned/returning/spreading/lurking
    - twinge/niggle/ache + think/convinced/assume/wonder + cancer/back/mets/worst
    - looking over ... shoulder
    - ticking ... bomb
    - $afraid + not get/got it all
    - $afraid + through ... again
    - odds/chances/risk + come/coming back
    - $afraid + missed ... cells/some/something
    - sword of damocles
    - think/thinking/$afraid/wonder + it/cancer might/will/could/may/has/going ... spread/return/back/recur
    - cant stop thinking/worrying + spread/return/recurrence/relapse/mets
    - waiting/expecting/bracing ... it/cancer ... return/back/strike/reappear
    - im/be next + think/$afraid
    - $afraid + find/finding/found + it/cancer/something + again/more/else
    - trust/believe/sure/know/certain + its/it/cancer gone/over ! $complaint
    - $afraid + its/it/cancer not gone
    - all clear + $afraid/cant/still
    - $afraid + diagnosed again
    - in case + it/its/cancer ... return/back/spread
    - $afraid/haunted/thought + it/its/cancer ... returning/growing/back/spreading
    - $afraid + round two
    - treatment + over/finished/ended + unprotected/vulnerable/abandoned/$afraid
    - $afraid + cancer/its + hiding/lurking/there/somewhere
    - $afraid + gone for good
    - survival odds/rates/statistics/stats
    - if/whether it/itll/cancer ... come back
  sources:
    - 'Cancer Australia: Fear of recurrence. https://canceraustralia.gov.au/affected-cancer/cancer-types/breast-cancer/life-after-breast-cancer/feelings-after-breast-cancer/fear-recurrence'
    - 'Breast Cancer Now: Breast cancer recurrence symptoms. https://breastcancernow.org/about-breast-cancer/diagnosis/breast-cancer-recurrence/breast-cancer-recurrence-symptoms/'

- id: body-image
  sideEffect: Feelings about your body
  linkedSideEffects: [low_mood]
  explanation: Scars, hair loss and a changed shape can make your body feel like someone else’s. Grieving for how it was is not vanity. Getting to know it again happens in small steps.
  selfHelp:
    - Look in the mirror dressed at first, and go further when you are ready.
    - Notice one thing your body let you do today.
    - Tell someone close how you feel.
  homeRemedies:
    - Smooth on moisturiser slowly, as a way of making friends with your skin.
    - Wear fabrics and colours that feel good.
    - Stretch gently and notice what feels comfortable.
  behaviour:
    - Ask your nurse about bra fitting, a prosthesis or living flat.
    - Unfollow accounts that leave you feeling worse.
    - Meet others with similar changes, in person or online.
  callTeamIf:
    - You avoid people, mirrors or closeness.
    - You are unhappy with the result of surgery.
    - The feelings are not easing with time.
  followUp:
    question: How heavy do these feelings get?
    answers:
      - label: Hard, but I am managing
        redFlagTopicId: null
      - label: I think of harming myself
        redFlagTopicId: suicidal-thoughts
  keywords:
    - body image
    - hate/ashamed/disgusted/embarrassed/dislike ... body/look/scar/reflection/chest/appearance
    - mirror
    - cant/not ... look/looking at $oneself/scar/body/chest
    - ugly/unattractive/disfigured/mutilated/deformed/lopsided/unfeminine/hideous/freak
    - self conscious/esteem
    - not/less/no ... woman/feminine/attractive/womanly/sexy
    - not/cant recognise/recognize $oneself/body
    - not like ... body/look
    - =confidence
    - no/lost =confidence
    - body + not ... mine/own
    - prosthesis
    - naked/undressed
    - my body ?
    - not want ... see/seeing ... scar/body/me/chest/naked
    - miss/grieve/mourn ... body/breast/boob/figure
    - hide/hiding/cover + scar/body/chest
    - not look like $oneself/me
    - uneven/wonky/asymmetric + $breast/$chest
    - half a woman
    - swimsuit/bikini/photos + hate/avoid/cant/$afraid
    - people + staring/stare
    - hate how/way ... look
    - body + betrayed/alien/stranger/ruined
    - feel + incomplete/damaged/butchered/gross/repulsive
    - feel/felt + lopsided/unwomanly/mangled/maimed/frumpy/undesirable/frankenstein/monster
    - reflection
    - avoid/hate/dread + photos/camera/changing
    - undress/change/dress/shower in the dark
    - cant bear/stand + look/looking/see/sight + $oneself/body/scar/chest
    - stranger + body/looking
    - femininity/womanhood/masculinity
    - let ... husband/partner/wife/him/anyone see
    - own skin + uncomfortable/not
    - hate/loathe/dislike ... shape/figure/silhouette/boobs/breasts
    - ashamed/embarrassed/disgusted/unhappy/repulsed/insecure/shy/conscious + shape/figure/body/appearance/looks/$breast/flat
    - changing/locker room
    - nothing/clothes + look/looks right/good/nice
    - my new/changed body/shape
    - not want ... =seen + without/naked/top/bald
    - look like alien/freak/boy/man/stranger
    - not like what i see/saw
  sources:
    - 'Macmillan Cancer Support: Sex life after breast cancer treatment. https://www.macmillan.org.uk/information-and-support/breast-cancer/coping/side-effects-and-symptoms/late-effects-of-breast-cancer-treatment/sex-life.html'
    - 'American Cancer Society: Anxiety, fear and depression. https://www.cancer.org/treatment/treatmentsandsideeffects/emotionalsideeffects/anxiety-fear-depression-and-cancer'
