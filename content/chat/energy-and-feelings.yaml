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
    - $tired ! emotionally/wired ! wish/trying =tired
    - no/zero/low/lack/little/not/never/lost/without ... energy/stamina/strength ! $hands_or_feet/grip/sign
    - energy/stamina + gone/low/level/none/sapped/floor/zero/nil/rob/steal/suck/tanked/depleted
    - sleepy/drowsy/zombie/zombified/nap/napping
    - sleep all day/time
    - running on empty/fumes
    - run down
    - $cannot keep eyes open
    - cant stay awake
    - battery + flat/empty ! phone/car/laptop
    - $leg/limbs/body + =lead/leaden/heavy/concrete/cement/bricks/sandbags ! $numb
    - hit by bus/truck/train
    - $cannot/not/never/drag/peel/force/effort ... off sofa/couch/settee ! $dizzy/wobbly/when/$pain/$stiff/$fell/$weak
    - keep falling asleep
    - energy/stamina ! bill/supplier ?
    - everything/shower/stairs + effort/exhausting/marathon/mountain
    - get up and go
    - wading/walking/swimming through treacle/mud/molasses/concrete/quicksand/syrup/glue/sand/cement
    - no/not ... oomph/puff/pep + left/in/any
    - nothing/no ... in the tank
    - cream crackered
    - =bushed/=whacked/=wrecked/=pooped ! money/day/hours/not/sleep/digestive/$body_part/memory
    - hit a wall
    - lie/lying down + after/need ! heartburn/reflux/acid/burning/$dizzy
    - bed + all day
    - plug + pulled
    - bone/dog/dead tired
    - dead on my feet
    - $tired + sleep/slept/rest + even/despite/matter/still
    - sleep/sleeping too much
    - sleep/sleeping + 11/12/13/14/15/16/twelve hours
    - only/just want to sleep
    - $tired all the time
    - wet/limp rag/dishcloth/noodle
    - dishrag/=wiped/crf ?
    - im/feel =spent/=beat
    - $tired + after/by + shower/lunch/lunchtime/noon/walk/stairs/shopping
    - wipes/wears/takes/knocks ... me out
    - takes ... out of me
    - out of steam/juice/gas/spoons
    - low on steam/juice/spoons
    - tank + empty
    - drag/dragging $oneself
    - =flagging/=flaked/drooping/=dozing/snoozing ! face/$mouth/$eye
    - sofa/couch/settee + $all_day/live/glued
    - no get up
    - floors/flattens/flattened/floored me
    - batteries/battery + my + drained/recharge/run ! phone/car/laptop
    - wake/woke/waking + $tired/unrefreshed + up/still/feeling
    - sleep/slept + nine/ten/9/10 hours + $tired/still
    - unrefreshed/unrested
    - sleep/rest/nap not/never/wont help/fix/touch/refresh ! lack
    - could sleep standing/anywhere/for
    - nothing left by/after
    - cant get/make/last through the day
    - no/little reserves/endurance
    - conk/crash/crashing + afternoon/lunch/noon/early
    - groggy/somnolence/burnout/sleepiness/torpor/lifeless/=slowed ! hair/$stool
    - $lack energy/stamina/pep/vitality/vigour/vigor/endurance/strength
    - burnt/burned/tuckered out
    - sleep/sleeping ... more/loads/lots/constantly/excessively ! cant/no/not/need/want/get/issue/problem/trouble
    - excessive/lots/constant ... sleep/sleeping ! trouble/problem/need/lack/lost/losing/anxiety/issue/not/cant
    - all i/she do/does/did/want/wants/wanted + sleep
    - want/need/urge/desire to sleep + constant/always/day/afternoon/just
    - sleep/sleeping/asleep + during/in/through ... =day/daytime/afternoon ! cant
    - hypersomnia/oversleep/oversleeping/overslept/=sedated/=sedating/soporific/narcoleptic ! $afraid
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
    - =weak/=weakness ! heart/bladder/bone/nail
    - worn/wearing/wears/wore down ! emotionally/$tooth ?
    - =worn ... out
    - =i/she/he =tire/=tires out
    - =tire/=tires/$tired + easily/quickly/quicker/faster
    - extreme/severe/chronic/constant/overwhelming/crushing/debilitating/total/profound/horrible/terrible fatigue/=tiredness/exhaustion
    - leave/leaves/leaving/left/being/totally/completely =spent/=beat/=wiped
    - crash/collapse/flop/flake on/onto/into sofa/couch/bed/recliner/settee
    - in bed by 6/7/8/six/seven/eight
    - fall/fell asleep + at work/desk/wheel/table/dinner ! $cannot
    - fall/fell asleep + whenever/anywhere/sitting/sit/driving/daytime ! $cannot
    - nod/doze off + work/desk/whenever/anywhere/sitting/afternoon/daytime ! $cannot
    - sleep/slept ... day/days/weekend away
    - $cannot stay awake
    - $cannot ... out of bed + morning ! $pain/$stiff
    - takes all/everything/effort + out of bed
    - im/am done/finished for the day
    - wading/walking/slogging/moving through wet/thick/deep cement/concrete/sand/mud
    - heavy eyelids
    - $cannot ... energy/stamina
    - energy/stamina + regain/boost/rebuild/back/drain/zapped/crash/drop/plummet/nonexistent
    - not/less/never energetic/energised/energized/rested/refreshed/peppy
    - asthenia/fatigability/overtired/draggy/hibernating/=lazy/laziness/=dragging ?
    - feel/felt 80/90/100 ! percent/degrees !! $stiff/sitting ?
    - feel/felt ... years older ?
    - no =go left/in
    - =tires me out
    - want/need to lie/lay down
    - $tired + no matter ... sleep/slept/rest
    - $tired/sleepy/drowsy + constant/daily/daytime/everyday/lately/beyond/permanently/physically ! emotionally/wired/less
    - feel/felt $tired/sleepy/drowsy ! emotionally/wired
    - $cannot/rarely/effort/chore/battle ... out ... bed ?
    - all i can do + out of bed ?
    - want/stay/spend/spent/stuck ... in bed ?
    - only/just want ... bed ?
    - go/went to bed at/by/before 6/7/8/six/seven/eight ! cant/awake ?
    - knock/knocks/knocked ... stuffing/sideways
    - knock/knocks/knocked me for six
    - $cannot/effort ... anything/much done ?
    - cant/barely/hardly function ?
    - cant keep up ?
    - begin/start/starting to =tire
    - never/not/ever ... wake/woke/feel ... refreshed/rested
    - =tried all the time
    - fight/fighting/battle ... stay/keep awake
    - fitness/endurance + declined/gone/dropped/lost/poor
    - $cannot/not ... finish/manage ... dishes/housework/chores/laundry/hoovering/vacuuming ?
    - knock/knocked me ... ass/arse/butt/sideways
    - knocked on ass/arse/butt
    - hit me ... ton/tonne of bricks
    - make/force/drag $oneself ... out of bed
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
    - wake/woke + night/early/=am/hour ! nap/sweat/drenched/soaked/clammy/nauseous/nausea/crying/$itchy/unrefreshed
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
    - =nightmares
    - night + cant rest/settle
    - sleep + hours + only/barely/two/three/2/3/4
    - shuteye/kip + no/cant/not/any
    - eyes ping/pop/pinged open
    - up/awake till/until/til ... dawn/morning/sunrise/1/2/3/4/5/6/two/three/four/five
    - cant get/go back off/over
    - night + long/endless/drag + awake/lie/lying
    - wide eyed + night
    - body clock
    - not ... decent/good/proper/full night
    - mind/brain/thoughts/head + wont/not stop/switch/settle/shut/quiet + night/bed/bedtime
    - every hour + clock/night ! $urine/$toilet
    - bedtime/=nights ?
    - nod/drop/drift/doze off + hours/ages/forever/long/takes/struggle ! bus/sofa
    - hours/ages/forever/struggle to get off ! $toilet/bus/sofa/couch/$medicine
    - takes/took ... fall/get asleep/sleep
    - wake/waking/woke + frequently/often/repeatedly/constantly/=times ! sweat/sweaty/drenched/soaked/clammy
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
    - insomnia/insomniac + severe/terrible/awful/horrible/chronic/bad/worse/help/extreme
    - insomniac/cbti/somnia/nosleep/cantsleep/teamnosleep
    - all nighter/nighters
    - allnighter/allnighters
    - night owl
    - im/become/became/turned nocturnal
    - stay/staying/stayed up ! date/late ?
    - stay/staying/stayed up + night/tonight/late/hours/days
    - =been/=was/=im/=ive up for ... hours/days/nights
    - =has/=had/=got =me up ?
    - keep/kept =you/=her/=him up
    - without sleep/sleeping
    - sleep deprived/deprivation/hygiene/disturbance/disorder/issue/problem/trouble/pattern/schedule/cycle/quality
    - sleep wrecked/ruined/terrible/awful/horrible/poor/elusive/impossible/nonexistent/disrupted/messed/lighter
    - fall/stay asleep ! $body_part ?
    - try/trying/wish/afraid/scared/terrified ... fall asleep
    - not/no sleepy + night/bed/bedtime/even/all
    - $tired + wired + night/bed/bedtime
    - cant doze/nap
    - wake/woke every ... hour/hours/minutes
    - hrs/hr a/per night
    - good/great/sound/heavy/terrible/restless sleeper
    - lie/lying/lay there/bed + until/till/hours + cant/night/1/2/3/4
    - sleeper/nocturnal/melatonin/ambien/zopiclone ?
    - wish/trying =tired ! of
    - cant get =tired/sleepy
    - not/no even =tired/sleepy
    - not =tired + night/bed/bedtime
    - =been/=im/=was up since/from $number/two/three/four/five/dawn/midnight
    - up since 1/2/3/4/5 =am ! $vomit/$temperature/$blood
    - still =up + 1/2/3/4/5 =am ! $vomit/$temperature/$blood
    - up every ... hour/hours/hrs ! $vomit/$urine/$toilet
    - help/helps ... sleep ! not/never/wont help/fix
    - sleep/sleeping tips/advice/better/normally/soundly/aid/remedy
    - tips/advice ... sleep/sleeping
    - asleep + only/maybe/barely + hours/hrs
    - up for ... days/nights straight
    - ability to sleep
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
    - fog/foggy/fuzzy/woolly/hazy ! weather/outside/road/tongue/hair/socks
    - =memory ! phone/card/laptop/foam
    - concentrate/concentration/focus
    - =forget/=forgetting ! password/people/everyone/try/never/eat/cancer
    - $cannot/not concentrate/focus ! try/trying
    - $cannot/not remember ! password/login/last/if/whether/such/ever/feeling/exactly/long
    - cant think ! anything else
    - think/thinking straight/clearly
    - find/finding/lose/losing/forget/mixing ... words/names/keys
    - train of thought
    - brain/head/mind + mush/sieve/blank/slow/cotton/scrambled/porridge
    - brain not/wont work
    - =forgot + why/what/name/word/again
    - cant/$cannot follow ... conversation/plot/book/recipe/tv/programme
    - feel/make ... stupid/stupider/dumb/dumber/dim/dopey/spaced/spacey
    - read/reading ... same page/line/sentence/paragraph
    - tip of tongue ! $pain/$numb/burning/ulcer/$red/raw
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
    - $cannot ... sums/maths/math/spell/decide/decisions/recall/learn/comprehension/comprehend ! feeling/ever/if
    - $cannot plan/process/organise/organize ! diagnosis/news/cancer/this
    - forgot/forgotten ! password/$medicine/login/birthday ?
    - cognitive/cognition/haze/daze/spacey/spacy/amnesia/=distracted/distractible ! behavior/behaviour/behavioral/behavioural/keep/stay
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
    - =thinking + slow/slower/hard/effort/sluggish ! stop
    - sums/maths/spelling/decisions + $cannot
    - cant take things in
    - mix/mixing/muddle up + dates/days/names/words/appointments
    - slow on uptake
    - lost/lose word/words/thread
    - cant keep track
    - cant hold + in head
    - lists/notes/reminders for everything
    - feel thick ! $body_part/calluses
    - remember/recall/concentrate/focus + $cannot/struggle ! password/login/last/if/whether/such/ever/feeling/exactly/long
    - remember/recall + names/words/things/appointments
    - prevent/stop/keep ... from focusing/concentrating/thinking/remembering
    - =focusing/=focussing/unfocused/unfocussed/inattentive/inattention/=attentive/lucidity/=iq ! $urine/$eye/camera
    - mental/mentally + cloudy/foggy/fog/sharp/sharpness/acuity/clarity/decline/slower
    - blank/blanked/blanking on
    - draw/drawing/drew a blank/blanks
    - grope/search/fumble/struggle/reach/hunt for ... word/words
    - $cannot ... come/think ... word/words/name/names
    - write/writing everything down
    - write/writing down everything
    - misplace/misplacing/misplaced + things/keys/glasses/everything/phone/more
    - ask/tell/say/repeat ... same question/thing/story + twice/again/times/over
    - repeat/repeating $oneself
    - follow/following/keep ... plot/conversation/storyline + $cannot/effort
    - processing speed
    - executive function/functioning/dysfunction
    - short term memory
    - brain fart/farts/freeze/cells/dead
    - tamoxifen/letrozole/arimidex/femara/anastrozole/menopause/meno brain/fog
    - space/spaces me out
    - double/triple check + everything/simple/work
    - learn/learning + harder/slower
    - dopey/loopy/dumber/=stupid ! question/bot/you/app ?
    - alzheimer/alzheimers/senile/=scattered/thingy/autopilot/=focused/comprehension ?
    - dreamlike/dream/trance state ?
    - ability/capacity to ... think/remember/concentrate/focus/recall/spell
    - mind/head/thinking not clear/sharp
    - make/making/made ... mistakes/errors + work/job/silly/simple/careless/stupid
    - loss for word/words + often/always/constantly/keep
    - memory/attention/concentration + wreck/ruin/kill/destroy/gone/worse/awful/horrible/affect/issue/trouble/suffer
    - mind/attention wander/drift
    - cant read/finish ... book/page/chapter ! $eye/blurry/see ?
    - trouble/problem/struggle/bad with names/nouns/words/numbers ! $sudden
    - whatchamacallit/thingamajig/nouns ?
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
    - anxiety/anxious/panic/panicky/panicking/nervous/scanxiety/stressed/stress/=overwhelmed/=overwhelm/overthinking/tense
    - panic/anxiety attack
    - worried/worry/=scared/=scares/=scaring/frightened/terrified/afraid/=dread/=dreading/fear/petrified ?
    - on edge ! bed/seat/chair
    - mind/thoughts + racing/spiralling/spinning
    - freak/freaking/freaked out
    - freak/freaking/freaked/stress/psych $oneself out
    - cant relax/calm
    - worried sick
    - scared/worried/frightened to death
    - $afraid + scan/results/mammogram
    - =nerves ! $pain/damage ! on my =nerves
    - knot in stomach
    - butterflies
    - mind/brain/thoughts/head wont/not stop/switch/settle/shut/quiet
    - wound/=worked/keyed up
    - jumpy/uneasy/fretting/fearful/apprehensive/catastrophising/doom/jitters
    - waiting/await/wait + results ! =see results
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
    - fight/flight or flight/fight
    - fight/flight/survival/panic mode
    - imagining/picturing/expecting ... bad/terrible/awful/horrible news/things/results
    - feeling/sense of =dread/unease/foreboding
    - rapid/racing/intrusive thinking/thoughts
    - $belly + knots/butterflies + scan/results/appointment/about
    - cant switch off + $afraid
    - =calm/=calming down/$oneself/yourself/nerves
    - nervy/=braced
    - scared stiff
    - im/already in knots
    - quiet/calm/still/settle my mind/thoughts/nerves
    - feel wound tight
    - overthink/=catastrophize/=catastrophizing/=catastrophise/frantic/ptsd/hypervigilant/hypochondriac/hypochondria/worrier/worrywart/phobia/panicked
    - scary/=concerned/paranoid/paranoia/terror/=overwhelming/daunting/unnerving/unsettling/obsessing/traumatized/traumatised/=freaked ?
    - nerve wracking/racking
    - basket case
    - second guessing
    - sick with nerves/worry/fear/anxiety/=dread
    - cant stop googling/worrying/obsessing
    - keep/kept/stop/been googling ?
    - =scared/terrified/frightened/worried/worry/afraid all the time
    - constant/constantly/always worry/fear/=scared/afraid/terrified/frightened
    - =scared/terrified/frightened/worried out of my mind/wits
    - =scared shitless/silly/witless
    - assume/think/jump/visualize/visualise/picture ... =worst ! =worst thing/part/side/symptom/pain/of
    - thoughts/mind + round and round
    - jump/startle easily
    - need ... reassurance
    - feel/stay/keep calm ?
    - ease/peace ... mind ?
    - cant stop/quiet/shut my mind/thoughts/brain
    - $afraid/terror + die/dying/death ! not !! recurrence
    - not want to die ?
    - anxiety + severe/terrible/horrible/high/constant/worse/worst/extreme/health/crippling/bad/disorder/struggle/suffer/cope/manage/control/social/level
    - feel/felt/make/made anxious/nervous/panicky/stressed/=scared/terrified/frightened/petrified ! about/of/that
    - brace/bracing for ... news/worst
    - try/trying/hard/difficult/struggling/need/how/impossible not ... worry/panic/stress/freak/overthink/obsess/spiral/=scared/dwell/catastrophize
    - try/trying/hard/difficult not ... think/assume/fear/imagine =worst
    - try/trying not to google ?
    - worry/worrying/stress/stressing/scare/scaring $oneself sick/silly
    - sick + with worry/fear/anxiety/=nerves/=dread/stress
    - =waiting/=wait/uncertainty/limbo + =worst/hardest/hard/torture/awful/unbearable/horrible/agonizing/agonising/hell/nuts/crazy/stressful ?
    - =waiting/=wait/uncertainty/suspense ... killing me
    - not =knowing + =worst/hardest/hard/torture/awful/killing/scary/hate/crazy
    - waiting game
    - hypochondriac/hypochondria/worrier/worrywart/anxiously/nervousness/hypervigilant/agoraphobia/destress
    - spooked/horrified/scariest/=scare/preoccupied/uncertainty/unnerved/rattled/reassurance/obsess/obsessively/limbo/=concerns/phobia ?
    - convince/convinced $oneself + cancer/have/dying/wrong/bad ?
    - convinced/sure/certain + bad news ?
    - dr/doctor google ?
    - google/googled/googling + symptoms/constantly/everything ?
    - im/am/been/emotional/total/complete =wreck ?
    - nothing ... calm/calms/relaxes me
    - mind/thoughts/imagination ... running away/wild/riot
    - =gad ?
    - going/go round/around in my head/mind
    - in/state =shock ?
    - what if + wrong/worse/bad/cancer/fails ?
    - =scared/terrified/petrified/frightened + worried/anxious/nervous/panic/=upset/frustrated
    - how/help/ways/tips/need ... relax/unwind/calm ! muscle/$body_part ?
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
    - =depress/=depressed/=depression/=depressing/=depresses/=depressive/sad/sadness/miserable/unhappy/hopeless/lonely/loneliness/=tearful/=tearfulness
    - crying/cry/cried/sobbing/weepy
    - in =tears
    - feel/felt/so/really/very/bit/im/pretty/too low/down/=blue/flat/=empty/alone/useless ! size/$weight_unit/energy/count/dose/iron/sugar/bladder/risk/vitamin
    - low mood/spirits
    - mood ?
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
    - struggle/hard/difficult ... cope ?
    - black/dark cloud/dog
    - everything/life + grey/gray/bleak/dark/pointless/heavy
    - feel glum/numb + and/rubbish/mood ! $hands_or_feet/$body_part
    - =tears/teary ! $eye/drip/artificial/optometrist/meniscus/tendon/rotator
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
    - joy/colour/color/fun/spark/pleasure ... gone/drained/out + life/everything
    - joyless/glum/morose/melancholy/downhearted/dejected/apathetic/unmotivated/weeping/blubbing/bawling ! $eye/$wound/skin
    - welling/well up + keep
    - not/nothing ... look/looking forward
    - not/cant ... smile/smiled/laugh/laughed + anymore/weeks/ages
    - going through the motions
    - under a cloud
    - spirits/morale + low/down
    - not enjoy/enjoying
    - lost/loss/losing interest ! sex/food/eating/intimacy/sexual
    - hiding/withdrawn/withdrawing + friends/everyone/away/duvet
    - in a funk/slump/rut
    - get/getting/gets me down
    - feel blah/meh
    - feel/felt hollow/broken/defeated/lost/bleak/heavy + inside/so/just/im/i ! $body_part/$stool/$number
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
    - nothing ... excites/interests/matters/pleases/motivates ! no matter
    - no desire/wish/drive to do
    - just/so/very/gone/become/became =blah/=flat/meh ! chest/$breast/battery/tyre ?
    - heavy hearted/heart
    - life/world/everything + colourless/flat/empty/dull/drab
    - =been/=im/=still/=get =down/=low/=blue ! $number/count/size/$weight_unit ?
    - feel sad/depressed/miserable
    - worthless/despair/grief/grieve/mourn/=isolated/gloomy/gloom/sadder/saddest/saddened/sorrow/sorrowful/lonelier/loneliest/lonesome
    - discouraged/disheartened/demoralized/forlorn/desolate/bereft/heartsick/heartache/heartbreak/inconsolable/dysthymia/=gutted/=bummed/mope/=wept
    - unloved/unlovable/unappreciated/unneeded/unworthy/friendless/pessimistic/downcast/despairing/=downer/misery
    - helpless/unwanted/invisible/inadequate/insignificant/misunderstood/pathetic/dreary/adrift/=abandoned/=rejected/=crushed/=outsider/loser ?
    - guilt/guilty/ashamed/resentful/=emotionally/=happiness/=joy/=hug/widowed/bereaved/breakup/=disappointment/hermit/=funk ?
    - =alone ! leave/left/let/stand/home ?
    - =down/=low lately/recently ?
    - feel/felt this/that/more/as/oddly/horribly low/down/=blue/=empty/alone/lost/blah
    - feel/felt ... helpless/unwanted/invisible/inadequate/insignificant/misunderstood/pathetic/=abandoned/=rejected/disconnected/unseen/overlooked
    - feel/felt =crushed/=beaten/forgotten/guilty/ashamed/discarded/disposable/ignored/excluded/neglected/emptier/lost/crummy ! $body_part
    - feel/felt ... left out/behind
    - feel/felt ... cut/let off/down ! $body_part
    - feel/felt ... taken for granted
    - feel/felt/im/am ... failure/loser/fraud/nuisance/disappointment/=outsider/outcast/screwup/afterthought ! heart/kidney/liver/ovarian
    - feel/felt like garbage/trash/dirt/crap/shit ?
    - feel/felt ... about $oneself
    - sorry for $oneself
    - pity party
    - self pity/loathing/hatred/hate/worth/doubt/blame
    - low self esteem
    - hate/blame/loathe/despise/dislike $oneself ?
    - not like/love $oneself ! look
    - =beating/=beat $oneself up
    - disgusted/disappointed with/in $oneself
    - lost/losing/lose ... hope/faith/heart/purpose/humour/humor
    - not/never/cant happy/cheerful/glad/content/optimistic ! with/about
    - want/wanna/wish/miss/hard/meant/how/ever/forgotten/used ... happy/happier/cheerful/glad/=loved/smile ! birthday/hour/him/them/ones
    - happy/=happiness/=joy/smile/laugh/enjoy + again/anymore/gone/stole/stolen/sucked/robbed/lost ! birthday
    - last time/felt + happy/laughed/smiled/=joy
    - stay/remain/keep/be/think positive/optimistic/cheerful/upbeat/=hopeful ! test/node/receptor/er/brca/hormone !! $afraid/anxiety
    - not feel positive/optimistic/=hopeful ?
    - cheer/cheers/cheering ... up
    - nobody/noone ... care/love/understand/listen/like/want/notice/call/visit/invite/text/check/ask ?
    - no one/body ... care/love/understand/listen/like/want/notice/call/visit/invite/text/check/ask ?
    - nobody/noone ... talk/turn ?
    - no one ... talk/turn/there ?
    - =have/=got/=had no one ?
    - =have/=got/=had nobody/noone ?
    - no/not ... =friends ?
    - not/anyone/people/friends/family ... understand/understands/=cares/=care ... me/feel ?
    - people/friends/family/anyone not care/understand ?
    - give/gives/gave a crap/damn/shit/fuck about me ?
    - wish/want/need ... someone/somebody/friend + talk/hug/hold/love/care/listen/sit ?
    - need/use ... encouragement/comfort/hope/cheering ?
    - friends + disappeared/ghosted/drifted/vanished/abandoned/dropped
    - not fit/belong ... anywhere
    - not/never good enough
    - cant do anything right
    - bad/fail/failing/useless at everything/life
    - not good at anything
    - mess/screw/fuck up everything ?
    - let/letting everyone/everybody/family/people down
    - =miss/=missing ... old/former life/self/me
    - miss/want ... who/person/woman i was/used
    - want ... life/self/smile/motivation back
    - =i miss ... mom/mum/mother/dad/husband/wife/sister/friend/her/him/people ! dose/appointment/call ?
    - shell/shadow of ... $oneself/self/who/person/woman
    - not feel like me
    - life + unfair/ruined/sucks/joke/meaningless/miserable/hate ?
    - heart broken/breaking/sank ?
    - break/breaks/broke/breaking my heart ?
    - no heart for/to
    - spirit/spirits/morale + zero/floor/shot/crushed/gone/sinking/broken
    - in the dumps/doldrums
    - out of ... funk/slump/rut
    - gray/grey cloud
    - =beaten down
    - =emotionally + $tired/empty/hurting/rough/worn/hard/low/down/spent
    - drag/bring/weigh/pull/put me down
    - =down/=low =days/period/patch/spell/point/feeling ! $number/few/two/three/up
    - how low/down ive/i
    - having a bad/rough/hard/tough day/week/time ?
    - fall/falling/fell apart/pieces ?
    - im/am ... mess/broken ?
    - light at ... end ... tunnel
    - fake/faking/force/forcing a smile
    - pretend/pretending ... fine/ok/okay/happy
    - mental health ?
    - stopped/cant enjoy/enjoying ! food/eating/sex/meal
    - cant care about
    - nothing ... smile/laugh/enjoyable
    - nothing ... good/same anymore
    - mood + low/down/dark/flat/sank/dropped/lift/depressed/plummeted
    - =down/=low since ! goes/going/travel/bound ?
    - =low/=blue + feel + rubbish/aimless/sad/lonely/mood ! $body_part/energy/iron
    - a =down/=low =day
    - extremely =down
    - tear/tearing/teared up ! $eye ?
    - feel/felt trapped/stuck/burden ! $body_part ?
    - feel like a nobody
    - depressed/depression + deep/major/worse/clinical/chronic/struggle/suffer/battle/diagnosed/cope/deal/episode/mildly
    - severe/severely/bad/terrible/mild depressed/depression
    - downward/downwards spiral ?
    - spiral/spiraling/spiralling down/downward/downwards ?
    - =i/=just/keep/kept/want/nearly break/broke/breaking down ! car/food ?
    - breakdown/demotivated/=withdrawn/unfair/=cheated/=betrayed/inferior/optimism/hopelessly/uselessness/=blah/=enjoyment/=motivation/=vent ?
    - every/each day + struggle/battle/slog ?
    - life/everything + struggle/awful/mess/chore/horrible/hell/monotonous/robbed/bland/wrong ?
    - hard/struggle ... through/thru ... day/days ?
    - world/life + crumble/crash/shatter/torn/rocked/upside/destroyed ?
    - life on hold/pause ?
    - rough/dark/tough/bad patch/episode/spell/year/months ?
    - going through ... rough/hard/tough/dark/difficult time ?
    - new/time/lowest =low/point/ebb ! $number/count/iron/sugar/pressure ?
    - in/into/out ... pit/hole ! $body_part/$tooth ?
    - brought/dragged/got me down ?
    - come/coming to terms ?
    - brave face ?
    - exist/existing/survive/surviving + not/than/instead live/living ?
    - need/use/want friend/support/someone ! bra ?
    - cant/not ... talk/turn/confide/close/connect/relate ... anyone/anybody/friends/family/others/people ?
    - not =have anyone/anybody ?
    - not =have ... support/friendships ?
    - talk ... someone/somebody + understand ?
    - friends/family/people never/hardly/stopped/rarely call/visit/text/speak/check/understand ?
    - push/pushing/shut/shutting people/everyone/friends/family away/out ?
    - isolate/isolating/distance/distancing $oneself ! $contagion/$low_immunity
    - cut/cutting myself off ?
    - detached/disconnected/isolating/distant + from friends/family/everyone/people/world ?
    - hobbies/hobby/things/activities + no longer interest/enjoy
    - not/no/cant ... interest/interested/enjoyment/pleasure/joy/solace/desire/passion ... anything ! eat/food/sex/sexual ?
    - no =interests/goals/hobbies/purpose/fulfillment/fulfilment ?
    - used to enjoy/love ?
    - not feel like doing anything ?
    - never/cba ... do anything ?
    - not/nothing feel ... =emotion/=emotions/good ! not feel good ?
    - not give a crap/damn/shit/fuck ?
    - want/never/not/miss ... myself/=me again/anymore ?
    - want/wanna ... feel normal ?
    - my old self/life ?
    - lost/losing ... identity/self ?
    - hate/dislike ... person ive/i become/am ?
    - hate/dislike everything about $oneself ?
    - =tired of pretending/everything/myself/struggling ?
    - sick of pretending/everything/myself/struggling ?
    - im/so =lost ! weight/hair/$weight_unit/$number/appetite/taste ?
    - im/am =struggling ?
    - life/nothing ... never/ever ... same ?
    - im/am =failing + kids/children/son/daughter/family/everyone/them/him/her ?
    - im/am not ok/okay/alright ?
    - spark/sparkle/zest gone ! sex/bedroom
    - heart not in it/anything
    - life passing me by
    - =lowest ive felt/been
    - im/me in pieces/bits ?
    - not/no/nothing ... fun anymore
    - disappoint/disappointing everyone/everybody
    - bad/hard/dark day ?
    - old =me/self + back/miss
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
    - =recurrence/=recurrences/relapse/=recur/=recurs/=reoccur/=reoccurrence/=reoccurance/=recurrance/=recurred/=reoccurred ! depression
    - cancer/it/its come/coming/came/comes back + $afraid/think/will/chance !! hair/taste/period
    - cancer/bc ... back/return/returning/spread ! keep/prevent/stop
    - breast cancer ... back/return/returning/recur/again ! keep/prevent/stop/$pain/in/$number
    - $afraid + recurrence/relapse/spread/return/mets/metastasis/metastatic/metastasize/secondaries !! taste/smell/hair/period
    - $afraid + its/it back
    - $afraid + come/coming back ! hair/taste/period/anxiety
    - every $pain/niggle + cancer/think/$afraid
    - $afraid + cancer again
    - it come/coming back ?
    - check/checking ... for lumps
    - waiting for ... other shoe
    - every + $headache/$pain + mets/spread/back/tumour/tumor
    - cancer + still there/inside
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
    - $afraid + cancer/=its + =hiding/lurking/somewhere
    - $afraid + cancer/its still there
    - $afraid + gone for good
    - survival odds/rates/statistics/stats
    - if/whether it/itll/cancer ... come back
    - cancer/it/bc ... =recurring/=reoccurring
    - not/no/without =recurrence/=reoccurrence + hope/pray/want/$afraid
    - =recurrence/=reoccurrence + thoughts/think/obsess/chance/odds/risk/rate
    - $afraid + stage 4/four/iv + become/becoming/go/turn/end/be
    - $afraid/think/obsess + in other breast/side
    - $afraid about other breast
    - $afraid + next/another/second/new cancer/tumor/tumour/primary
    - $afraid + second/third/next time !! chemo/infusion/sex
    - $afraid + show/turn/pop/crop up + again/bones/liver/lungs/somewhere/elsewhere
    - $afraid + chemo/treatment/this ... over again
    - $afraid + left behind + margins/cells/some
    - $afraid/believe/trust/jinx + =ned/remission
    - $afraid/believe/trust/jinx + cancer free
    - $afraid/believe/trust + scan/scans/mammogram clear/clean
    - $afraid + miss/missed it/something
    - $afraid/wonder/think/could + in my bones/liver/lungs/brain + cancer/it/its ! $pain
    - cancer/bc/ca ... again ! $therapy
    - it could/can/might/will/may return/recur
    - its/it returned/spread/spreading + sure/obsess/mind/think/know ! $rash/$red/$pain
    - if/whether its/cancers back
    - stray/rogue/dormant/leftover/sleeper/lurking ... cell/cells
    - sure/think/know im next
    - safety net
    - feel/felt unprotected
    - only/just a matter of time ?
    - gone for good ?
    - cancer/it/hers/mine came/come back + after ... years
    - back of my/your mind ?
    - not trust my body
    - look/looking over my shoulder + cancer/always
    - dodge/dodged a bullet
    - cancer + came/come/comes back ! hair/period/taste/energy
    - $afraid + cancer + done/finished with me
    - $afraid/possibility + it/this/cancer ... happen/grow/strike/start again !! $complaint/$standalone_symptom
    - another bout/round of cancer/bc
    - cant stop checking + $breast/lumps/scar/$oneself
    - constantly/always/keep/obsessively checking $oneself/$breast
    - every/each ache and pain
    - possibility/chance/idea of it/cancer returning/spreading
    - not/cant believe/trust ... its/cancer gone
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
    - ugly/ugliest/unattractive/disfigured/=mutilated/deformed/lopsided/unfeminine/hideous/=freak ! bruise/$rash/$joint/finger/nail/out/control/=cry
    - self conscious/esteem
    - not/less/no ... woman/feminine/attractive/womanly/sexy
    - not/never feel =beautiful/desirable
    - not/never feel =pretty ?
    - not/cant recognise/recognize $oneself/body
    - not like ... body/look
    - =confidence ?
    - no/lost =confidence
    - body + not ... mine/own
    - prosthesis/prosthetic/knockers ! rub
    - naked/undressed
    - my body + feel/new/changed/different/accept/love ?
    - not want ... see/seeing ... scar/body/me/chest/naked
    - miss/grieve/mourn ... body/breast/boob/figure
    - hide/hiding + scar/body/chest/baggy
    - not look like $oneself/me
    - uneven/wonky/asymmetric + $breast/$chest
    - half a woman
    - swimsuit/bikini/photos + hate/avoid/cant/$afraid
    - people + staring/stare
    - hate how/way ... look
    - body + betrayed/alien/stranger/ruined
    - feel/felt ... incomplete/=damaged/butchered/gross/=repulsive/=disgusting/leper/grotesque/unsightly
    - feel/felt + lopsided/unwomanly/mangled/maimed/frumpy/undesirable/frankenstein/monster
    - reflection
    - avoid/hate/dread + photos/camera/changing
    - undress/change/dress/shower in the dark
    - cant bear/stand + look/looking/see/sight + $oneself/body/scar/chest
    - stranger + body/looking
    - =femininity/womanhood/=masculinity/defeminized
    - let ... husband/partner/wife/him/anyone see
    - own skin + uncomfortable/not
    - comfortable/uncomfortable/happy/confident in my skin/body
    - hate/loathe/dislike ... shape/figure/silhouette/boobs/breasts/face/implants
    - ashamed/embarrassed/disgusted/unhappy/repulsed/insecure/shy/conscious + shape/figure/body/appearance/looks/$breast/flat
    - changing/locker room
    - nothing/clothes + look/looks right/good/nice
    - my new/changed body/shape
    - not want ... =seen + without/naked/top/bald
    - look like alien/freak/boy/man/stranger/monster/whale/frankenstein/hag/troll
    - not like what i see/saw
    - =confidence + body/=looks/appearance/hair/$surgery/$breast/scar
    - breast form/forms
    - accept/love/like/embrace/peace ... new/changed/this body/shape/chest
    - my appearance/=looks
    - how/way i/they =look/=looked + hate/avoid/feel/loathe/embarrassed/ashamed/unhappy/because/concerned/worried/confident/upset
    - miss/grieve/mourn ... nipples/cleavage/curves
    - no =nipples
    - feel/felt sexy/attractive/=feminine/beautiful/womanly/whole + again/ever/never/want
    - husband/partner/wife/boyfriend/him/anyone wont/not/cant see me
    - shower/undress/dress/change + lights off/out
    - everyone/everybody/people/strangers ... staring/looking at me/my
    - implants/reconstruction/foobs + foreign/fake/hate/alien/unnatural/disappointed
    - not feel like part of me
    - hate/avoid/dread + picture/pictures/photo/photograph
    - old pictures/photos of me/$oneself
    - swimsuit/bikini/lingerie/cleavage/concave/uniboob ?
    - bathing suit ?
    - going/went/living/staying flat ! tyre/tire/battery/fluid ?
    - look/looks/looking ... older/haggard/=aged
    - look/looks/looking old/ancient/uneven/misshapen
    - aged me/=looks/face
    - called/mistaken ... sir/man
    - feel/felt =feminine/womanly
    - body ... not/never ... same
    - feel good/bad/awful about my =looks/body/appearance
    - not/never/used ... feel/be =confident ?
    - stares/sniggers + people/strangers/comments ?
    - i =look awful/terrible/horrible ?
    - damaged goods
  sources:
    - 'Macmillan Cancer Support: Sex life after breast cancer treatment. https://www.macmillan.org.uk/information-and-support/breast-cancer/coping/side-effects-and-symptoms/late-effects-of-breast-cancer-treatment/sex-life.html'
    - 'American Cancer Society: Anxiety, fear and depression. https://www.cancer.org/treatment/treatmentsandsideeffects/emotionalsideeffects/anxiety-fear-depression-and-cancer'
