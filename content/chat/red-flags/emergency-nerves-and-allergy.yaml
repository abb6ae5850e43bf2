- id: stroke-signs
  sideEffect: Signs of a stroke
  redFlag: true
  urgency: emergency
  explanation: A drooping face, weakness on one side, a sudden severe headache or sudden trouble with speech, sight or balance can mean a stroke. Get help even if it passes.
  behaviour:
    - Note the time it started.
    - Do not eat or drink.
    - Sit or lie somewhere safe, and do not drive.
  keywords:
    - =stroke/tia
    - face/$mouth/smile/$eye + droop/droopy/dropped/lopsided/wonky/crooked/sagging/twisted/uneven/fallen
    - slur/slurred/slurring/garbled
    - speech + funny/strange/weird/jumbled/muddled/odd/gone/wrong/slow/trouble
    - words ... jumbled/wrong/muddled ! fog/sometimes
    - $cannot speak/talk ! about/anyone/english/husband/family/nurse/doctor/friends
    - cant get words out
    - words wont/not come/coming out
    - $one_side + $weak/droop/dead
    - $one_side + $numb ! $surgery/scar/$armpit
    - cant move/use/lift $one_side
    - face + $numb/$weak
    - $sudden + $weak/$numb
    - $sudden + cant lift/move/grip/raise/use
    - $arm/=hand =gone/=went $weak/dead
    - =one/left/right $arm/=hand/$leg $weak/dead
    - $headache + $severe/$sudden/thunderclap
    - $headache + stiff neck
    - $headache + $vomit/blurred/blurry/vision/flashing
    - double vision
    - seeing double
    - lost/losing/loss ... sight/vision/eyesight
    - $sudden + vision/sight/eyesight/blurry/blurred/balance/see
    - gone/went/going blind
    - cant see + $eye/properly
    - vision/sight + black/dark/curtain
    - speech/=speaking ! $fine/wedding/therapy/to/with ?
    - my/her/his =vision/=sight/eyesight ! $fine ?
    - sound/sounds drunk
    - half ... face/body
    - cant smile
    - $cannot ... form/say/understand words
    - talking $odd
    - $sudden + unsteady/clumsy/staggering/dizzy
    - keep falling/toppling/veering ! asleep/out/off/hair
    - cant move ... $arm/=hand/face ! $surgery/shoulder/$stiff
    - $arm/=hand wont/not move/work/respond ! $surgery/shoulder
    - head + explode/burst
    - head + $severe + $pain
    - $headache + never ... before/this
    - $headache + worse + days/morning/getting
    - $headache + wont/not go/shift/ease/budge
    - $cannot/cant see + $sudden/anything/half
    - neck $stiff + light
    - see/seeing two of
    - hit/kicked/struck ... head
    - hit/kicked/struck ... back of head
    - $arm/=hand/$leg wont/not do/obey/listen/cooperate
    - $arm/=hand/$leg + useless/lifeless/hanging
    - $one_side + not/wont/cant move/work/feel
    - $one_side + face
    - mouth + pulling/drooling/dribbling + side
    - $sudden + cant/$cannot ... read/write/speak/talk/words/understand
    - words + nonsense/gibberish/mush
    - $eye + blind/black/curtain/shadow ! circles/bags/bruise
    - flashing lights
    - pupil + bigger/different/uneven
    - $headache + never had/felt/known
    - $headache + wake/woke + sick/morning
    - speak/talk + nothing ... out
    - $arm =dropped/=flopped
    - head + split open
    - half ... vision/sight
    - vision/sight + gone/lost/missing
    - $arm/=hand + wont/cant grip/lift/move + $sudden/speech/face/words
    - face + slid/sliding/slipped/melting/frozen/slack/skew ! $flush/heat
    - $one_side + heavy/useless/limp/slack + body/face/$leg
    - talking/speaking/sounds + drunk/gibberish/thick/mumbled
    - leaning/listing/veering/pulling to $one_side/left/right
    - cant see out
    - $headache + hammer/axe/thunder/explosion/clap
    - dribble/dribbling/drool/drooling/spills/leaks + corner/side + mouth
    - face + feels/looks $odd ! skin/$rash/eyebrow
    - shutter/curtain/veil/blind + over/across/down + $eye/vision/sight
    - falling/slipping/dropping + left/right/one =hand + $sudden/face/morning
    - cant close/shut ... $eye
    - lost ... use of ... $arm/=hand/$leg/side
    - cant feel + $one_side/face
    - cant ... walk straight
    - wrong words + $sudden/$carer_subject
    - $eye =gone/=went/=going dark/dim/grey/gray
    - cant work/control/operate ... left/right =hand/$arm/$leg
    - cant control ... =hand/$arm/face
    - everything/vision/sight is/looks/gone double
    - thunderclap
    - $headache + bomb/lightning/bolt/bat/gunshot/instantly
    - pupil + huge/dilated/blown/larger/big
    - smile + $one_side/half/$odd
    - =one/left/right =hand/$arm/$leg + clumsy/useless/uncoordinated/floppy/dragging + $recently
    - lip/tongue/cheek + $numb + $arm/=hand/$one_side
    - bumping/walking into + left/right/$one_side
    - mouth/face/lip + hanging/sagged/slack/skewed/squint ! hair/open
    - cant squeeze/grip/hold/use + left/right/=one =hand/$arm + $recently/hour
    - words/speech + scrambled/mangled/backwards/tangled ! fog/sometimes/chemo
    - half + everything/what + see
    - head + going/will/about ... split/burst
    - cant get mouth/tongue round/around
    - $arm + drifts/drifting/drops/sinks + down + =one/left/right
    - $nonsense/nonsense/rubbish/nothing + comes/came/coming out + say/speak/talk/words/mouth
    - $nonsense + say/speak/talk/words/writing/texts/speech ! letter/leaflet/doctor
    - $nonsense comes/came/coming
    - know ... want to say & cant/wont/wrong & $recently
    - aphasia/dysphasia
  sources:
    - 'South Western Ambulance Service NHS Foundation Trust: When to call 999. https://www.swast.nhs.uk/when-to-call-999'
    - 'American College of Cardiology: Stroke, signs and symptoms. https://www.cardiosmart.org/topics/stroke/signs-and-symptoms'

- id: severe-allergy
  sideEffect: Severe allergic reaction
  redFlag: true
  urgency: emergency
  explanation: Swollen lips, tongue or throat, wheezing or sudden hives can mean a severe allergic reaction. It can start hours after treatment and get worse quickly.
  behaviour:
    - If you have an emergency allergy plan, follow it now.
    - Lie down with your legs raised, or sit up if breathing is hard.
    - If a drip is running, call the nurse at once.
  keywords:
    - anaphylaxis/anaphylactic/epipen
    - allergic reaction ! prevent/if/risk/about
    - lip/tongue/throat + $swollen/puffy/puffing/huge
    - face + $swollen ! $steroid
    - throat + closing/$tight/narrowing/constricted/blocked
    - wheeze/wheezing/wheezy
    - =hives/welts
    - =having reaction ! $afraid of/about ! chance/risk/avoid/if
    - tongue/lip + big/bigger/thick/fat
    - throat + shut/strangled/smaller
    - $eye + $swollen + shut
    - face + blown/ballooned/puffed
    - $mouth + swelling up
    - reaction + now/think/bad/just ! skin/$radiotherapy/$afraid
    - face/lip/tongue + blew/blowing/doubled/massive
    - tongue/throat/lip + $itchy/$numb + after ... infusion/drip/injection/antibiotic/eating
    - whistling + breath/$chest
    - nettle rash
    - throat + swelling/closed/narrow/squeezed/shrinking
    - voice + hoarse/squeaky/croaky + $sudden/$rash/$swollen/$itchy
    - weals/wheals/urticaria/angioedema
    - lip/tongue + twice/double/enormous/ballooning/trout
    - $eye + puffed/puffy/swelled + shut/closed
    - allergic + $itchy/$dizzy/$rash/$swollen + $medicine/$recently
    - $mouth + $eye + $swollen
    - airway/windpipe/uvula + small/narrow/$tight/closing/$swollen/blocked
  sources:
    - 'American Cancer Society: Infusion or immune reactions. https://www.cancer.org/cancer/managing-cancer/side-effects/infusion-immune-reactions/what-are-infusion-immune-reactions.html'

- id: spinal-cord-signs
  sideEffect: Weak legs or loss of bladder or bowel control
  redFlag: true
  urgency: emergency
  explanation: New weakness in your limbs, trouble walking, numbness between your legs or losing control of your bladder or bowel can mean pressure on the spinal cord. Fast treatment protects the nerves.
  behaviour:
    - Lie flat and move as little as you can.
    - Say that you have had breast cancer and are worried about your spinal cord.
    - Do not wait until morning.
  keywords:
    - cord compression
    - mscc/cauda
    - $leg + $weak/buckling/jelly/dragging
    - $leg/knees ... give/gave/giving way/out
    - $leg wont/not ... work/move/hold/support/carry
    - cant/hardly/barely walk/stand ! far/long/smell/smells/heat/taste
    - trouble/difficulty/struggling walking/standing
    - cant move/feel ... $leg
    - both/my/her/his =legs $numb/dead
    - lost/losing/loss/no/cant ... control + bladder/$stool/$urine
    - cant hold ... $urine/$stool/bladder
    - wet/wetting/soiled/soiling/pooed/messed/peed/pooped $oneself ! sneeze/laugh/cough
    - wet the bed
    - incontinent
    - incontinence + $back/$sudden/bowel/new
    - $numb + bum/bottom/buttock/groin/saddle/genital/crotch/waist ! foot/feet
    - $numb + between legs
    - cant/wont $urine
    - cant pass/empty urine/bladder
    - $back + $numb/unsteady/$weak
    - paralysed/paralyzed/paralysis
    - $leg + collapse/useless/rubber/rubbery
    - $leg + gone/went from under
    - $leg + not ... mine/belong
    - dragging ... foot
    - foot + drop/dragging/slapping
    - accident + bowel/bladder/$urine/$stool
    - not/cant feel/tell/know/realise/notice + $urine/$stool/wipe
    - $urine/$stool + without ... knowing/warning/realising/noticing/feeling
    - nothing comes/coming out + $urine/bladder
    - bladder + full + cant/nothing/wont
    - cant get/stand up + $leg
    - $back + bladder
    - $cannot ... walk + $back/$sudden/today/morning
    - $leg + $odd + $back
    - $leg + buckled/crumpled/giving
    - not/cant ... stand/walk + anymore/unaided/properly/own
    - walking like ... drunk
    - $urine + just/keeps ... running/pouring/coming out
    - $urine/$stool ... in/the bed
    - not make it to $toilet + $back/$leg
    - $numb + =privates/$vagina/anus
    - $numb + spreading/climbing/creeping + $leg
    - $numb + from ... down
    - $urine + nothing comes/coming/happens
    - =legs =went/=gone ?
    - knees + buckle/buckling
    - not/cant tell/feel/know when + $toilet
    - accidents + $back/$leg/$toilet
    - $leg + noodles/spaghetti/wobbly/cotton + $back/$sudden/both
    - $leg/=feet + wont/not do/go/obey + tell/want/told
    - crapped/shat/shit/weed/pissed/dirtied $oneself ! sneeze/laugh/cough/$afraid
    - cant feel ... bum/bottom/paper/wiping
    - bursting/desperate + cant go/$urine
    - tripping/stumbling + $back/$weak
    - $leg/knees + wont/cant/not take/bear/hold ... weight/me/up
    - =feet/foot wont/not/cant lift/move/work
    - cant lift ... $leg/=feet/foot
    - tripping/stumbling/falling + =back + bad/$pain ! hair
    - accident + pants/knickers/underwear/trousers/bed
    - bladder/bowel/bowels + emptied/empties/released/opened/went + itself/themselves/own/warning/knowing
    - bladder/bowel/bowels + let/lets/letting/gave go/way
    - bladder + not/cant/no feel/feeling/tell/sensation/sense
    - bladder + wont/not/cant/stopped empty/work/working
    - $urine/$stool + by itself
    - $urine/$stool + on its own
    - urinary retention
    - $leg/knees + folding/fold/sinking/crumpling/failing/failed ! yoga/stretch
    - $numb/dead + moving/travelling/rising/working/going up + $leg/=feet
    - soiled/messed/pooed/pooped bed/pants/sheets/knickers/underwear
    - $stool/$urine + just comes/came/falls/fell/leaks/slips out ! sneeze/laugh/cough
    - cant/wont start/manage/do $urine
    - $leg stopped/quit working/moving
    - =walking/gait + $odd/wobbly/unsteady + $recently ! feet
    - furniture/walls/frame + walk + $recently
    - $numb + wipe/wiping
  sources:
    - 'Macmillan Cancer Support: Metastatic spinal cord compression. https://macmillan.org.uk/cancer-information-and-support/impacts-of-cancer/metastatic-spinal-cord-compression'
    - 'Royal National Orthopaedic Hospital: MSCC patient information. https://www.rnoh.nhs.uk/services/spinal-surgical-unit/metastatic-spinal-cord-compression/mscc-patient-information'

- id: seizure
  sideEffect: A seizure or fit
  redFlag: true
  urgency: emergency
  explanation: A fit, or a spell of jerking or not responding, needs emergency care, even if it is over and you feel better.
  behaviour:
    - If you are helping, cushion the head and move hard things away.
    - Do not hold the person down or put anything in their mouth.
    - Time it, and roll them on their side when the jerking stops.
  keywords:
    - seizure/convulsion/convulsing/epileptic
    - had/having/has fit
    - had/having/has another/small/short fit
    - =is/=was/shes/hes/started =fitting ! bra/wig/prosthesis
    - jerking + body/$arm/$leg/floor/$eye/started
    - $eye rolled/rolling back
    - foaming/frothing + mouth
    - =fits/=fitting + $carer_subject ! bra/wig/clothes/nothing
    - went/gone rigid/stiff + shaking/jerking/twitching
    - whole body + jerking/twitching
    - =seizing/=seized ! up
    - bit/bitten tongue + lost/woke/floor/minutes/remember
    - lost ... minutes + remember/blank/staring
    - twitching/jerking/shaking/thrashing + unresponsive/$floor/foaming/rigid/eyes
    - staring + blank/blankly/space + $carer_subject
    - kind/sort of =fit
    - convulse/convulsed/spasming + body/$carer_subject
    - thrashing/flailing/jerking + $arm/$leg/limbs/$carer_subject ! night/sleep
    - shook/shaking all over + minutes/$carer_subject
    - rigid/stiff as a board + $carer_subject
    - grand/petit mal
    - tonic clonic
    - $number/two/three/four/another/several/couple/second/third/more =fits
    - another/second/third/first/big/bad/proper/major/mini =fit ! wig/bra/size
    - =having/=had/keeps =fits
    - =fitted + $carer_subject/minutes ! bra/wig/prosthesis/sleeve/$line
    - epilepsy/seizured/postictal
    - =went/=gone/=goes rigid ! $joint/shoulder/$breast
    - $carer_subject + bit/bitten tongue
    - blank stare
    - lip smacking
    - =jerks/=jerking/=twitching + wont/not answer/respond/stop ! $eye
    - =fitting + now/help/minutes ! bra/wig/clothes/jeans/prosthesis
    - was/is/be a =fit ! person/woman/man/and
    - =went/=gone ... jerky/twitchy + $carer_subject
    - funny turn + $carer_subject
    - =jerked/=twitched/=shook + minute/minutes/seconds
    - i/she/he =fitted ! in/into/$line/bra/wig/for
    - =fit/=fits + lasted/lasting
  sources:
    - 'Royal Surrey NHS Foundation Trust: Oncology Treatment Hotline. https://royalsurrey.nhs.uk/cc-treatment-hotline'

- id: collapse
  sideEffect: Fainting or being hard to wake
  redFlag: true
  urgency: emergency
  explanation: Fainting, nearly fainting or being hard to wake can mean a serious problem with infection, bleeding or the heart.
  behaviour:
    - If you feel faint, lie down and raise your legs.
    - If someone is breathing but will not wake, roll them on their side.
    - If they are not breathing normally, the call handler will guide you through chest compressions.
  keywords:
    - =fainted/=fainting/=feinted/syncope
    - pass/passed/black/blacked out
    - blackout
    - collapse/collapsed
    - unconscious/unresponsive
    - lost/losing/loss consciousness
    - keeled over
    - $cannot wake/rouse/waken ! up in morning
    - wont/not wake/waking ! up in/at night/morning
    - cant keep her/him awake
    - $carer_subject + drowsy/floppy
    - $carer_subject ... not responding/answering/reacting ! treatment/chemo
    - going/about/nearly/almost/might/gonna/will faint
    - feel/felt faint
    - woke/came/found ... on ... floor
    - everything/it went black/dark
    - came round/to + floor/ground
    - hit the floor/deck
    - out cold
    - went down + floor
    - barely/hardly/not conscious/responsive/rousable
    - $carer_subject + unusually sleepy
    - =faint ?
    - dropped/slumped/crumpled + floor/ground/chair
    - $carer_subject + on ... floor
    - $carer_subject + wont/not open eyes
    - $carer_subject + lifeless/unrousable
    - not remember ... falling/getting there
    - flaked/conked out + floor
    - came to/round on ... floor/tiles/ground/carpet
    - next thing + $floor
    - how long ... was/been out
    - was/been out for ... seconds/minutes/mins/while ! walk/shopping
    - ended/wound up on $floor
    - woke/came/found/find/lying ... on ... $floor ! exercise/yoga/stretch/hair
    - went/gone/go down like
    - legs went + $floor
    - everything went grey/gray/white/blank
    - lights went out + me/i/she
    - =swooned/=keeled/=blacking/=collapsing
    - $carer_subject + =slumped/unarousable/comatose/limp
    - cant get ... her/him ... wake/respond/awake/round
    - no response + $carer_subject/her/him
    - $carer_subject + barely/hardly awake/stirs/responds/responding/wakes
    - wont/not stir/rouse
    - wont/not come/coming round + $carer_subject
    - found her/him + slumped/lying/$floor/cold/asleep
    - no/not wake/waking + $carer_subject
    - =slumped over/forward
    - everything/it/vision =went fuzzy/dim/swimmy/sparkly + dropped/down/=fell
    - i/she/he =dropped like
    - =went out like a light ! sleep/slept/bed/pillow/night
    - =came to/round/around + people/paramedics/crowd/strangers
    - $carer_subject + =flopped/=crumpled/=dropped + white/pale/grey/limp/down
    - was/been/got/knocked knocked/$oneself out ! sleep/pill/tablet/$surgery/by
    - knocked out + seconds/minutes
    - $carer_subject + barely/hardly/not with us
    - =blanked + =fell/$floor/out
    - vision/sight =went/=going grey/gray/white/tunnel
    - tunnel vision
    - i/she/he =went down in/on kitchen/bathroom/street/garden/shop/hall/heap
    - out for minute/seconds/moment ! =went/popped/step/go
    - only opens/wakes/responds/stirs + if/when + $carer_subject
    - lost ... minutes/time + woke/came
    - $carer_subject + wont/not respond/react/answer ! phone/text/call/email/message/treatment/chemo
    - woke/came + not know/remember how
    - no idea how ... got there
    - next i/she/he knew
    - next thing i/she/he knew/remember
  sources:
    - 'Royal Surrey NHS Foundation Trust: Oncology Treatment Hotline. https://royalsurrey.nhs.uk/cc-treatment-hotline'
    - 'South Western Ambulance Service NHS Foundation Trust: When to call 999. https://www.swast.nhs.uk/when-to-call-999'
