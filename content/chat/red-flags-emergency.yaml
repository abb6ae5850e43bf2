- id: chest-pain
  sideEffect: Chest pain or pressure
  redFlag: true
  urgency: emergency
  explanation: Pain, pressure or tightness in the chest can come from the heart or from a clot in the lung. It needs checking at once, even if it eases.
  behaviour:
    - Stop what you are doing and sit down.
    - Unlock the door and ask someone to stay with you.
    - Do not drive yourself.
  keywords:
    - $chest + $pain ! skin/scar/wall/nerve/rash/burnt/sunburn/expander
    - chest pain/pains
    - pain in/across chest ! wall
    - $chest + $tight/pressure/heavy/heaviness ! skin/scar/wall/expander/stretch/muscle
    - $chest + crushing/squeezing/vice/vise/gripping/elephant/clutching/constricted/pressing
    - weight/band/belt/sitting/standing/brick on/around/round/across $chest
    - heart attack
    - angina
    - heart $pain
    - $pain in/near/around heart
    - $pain + spreading/radiating/=going/shooting ... jaw
    - $pain ... down left arm
    - $pain ... breathe/inhale
    - $pain + deep breath
    - =lung/=lungs + $pain
    - $chest + clammy/sweating
    - $chest ! $fine/flat/exercise/stretch/skin/scar ?
    - pressure/crushing/squeezing + $breast/heart/rib
    - $pain + left $arm + jaw/sweat/sweaty/clammy
    - heart + squeezing/stabbing/$tight/pressure
    - $chest + burning/fire ! skin/acid/heartburn/reflux/eating/meal/food/dinner/$radiotherapy
    - rib + $tight/squeezing/crushing/band
    - middle/centre/center + $chest ! $rash/scar/skin/burning
    - indigestion/heartburn + sweaty/sweating/clammy/jaw/$arm
    - $pain + between/behind breasts
    - bear hug
  sources:
    - 'The Christie NHS Foundation Trust: Infection and fever advice. https://www.christie.nhs.uk/patients-and-visitors/services/acute-oncology/infection-and-fever-advice'
    - 'Cancer Research UK: Cancer and the risk of blood clots. https://about-cancer.cancerresearchuk.org/about-cancer/coping/physically/cancer-and-the-risk-of-blood-clots'

- id: breathing-difficulty
  sideEffect: Struggling to breathe
  redFlag: true
  urgency: emergency
  explanation: Struggling for breath, or being breathless at rest, can mean a clot, an infection or a reaction. It needs emergency care.
  behaviour:
    - Sit upright and loosen tight clothing.
    - Let someone else make the call if talking is hard.
    - Tell the call handler about your cancer treatment.
  keywords:
    - $cannot ... breathe
    - $cannot ... air
    - gasping/suffocating/choking/=panting
    - fighting for breath/air
    - not/stopped breathing
    - not ... enough air/oxygen/breath
    - no air
    - breathing problem/difficulty/trouble/issue
    - breathing + laboured/labored/shallow/fast/rapid/noisy/difficult/hard/harder/struggle/worse/funny/weird/strange/rattling/effort/quickly/heavily
    - breathless/breath + resting/sitting/talking/sentence
    - $mouth/face + blue/bluish
    - oxygen/sats + low/dropped/dropping
    - =drowning ! paperwork/work/bills
    - embolism
    - breath/breathe ! $fine/bad/smell/deep/slow/relax/calm/hold/technique ?
    - =lung/=lungs ! $fine/scan/cancer ?
    - not/need/lack/more air
    - breath + $cannot/catch/catching/cant
    - $cannot ... finish ... sentence ! forget/fog/word
    - oxygen/sats/saturation + $number
    - smothered/smothering
    - =air ! fresh/conditioning/fryer/travel/hot/cold/dry/con/freshener/plane/flight ?
    - breathing + not $fine/right
    - puff + no/out/short
    - throat/airway + blocked/stuck + breath/air
    - oxygen ?
  sources:
    - 'The Christie NHS Foundation Trust: Infection and fever advice. https://www.christie.nhs.uk/patients-and-visitors/services/acute-oncology/infection-and-fever-advice'
    - 'Cancer Research UK: Cancer and the risk of blood clots. https://about-cancer.cancerresearchuk.org/about-cancer/coping/physically/cancer-and-the-risk-of-blood-clots'

- id: coughing-or-vomiting-blood
  sideEffect: Coughing up or vomiting blood
  redFlag: true
  urgency: emergency
  explanation: Blood that you cough or bring up can come from the lungs or stomach. In vomit it may look like coffee grounds. Even a small amount needs emergency care.
  behaviour:
    - Sit up and lean forward, or lie on your side if you feel faint.
    - Do not eat or drink.
    - Have your list of medicines ready.
  keywords:
    - cough/$vomit/spit/spat/hack + $blood/bloody
    - phlegm/sputum/mucus + $blood/bloody/pink/red/rusty
    - $blood ... in sick
    - bring/brought/threw up ... $blood
    - sick + $blood
    - coffee grounds/granules/grains
    - ground coffee + $vomit/sick
    - $vomit/sick/cough ... black/red/brown
    - haemoptysis/hemoptysis/haematemesis
    - $vomit/sick + like coffee/soil/tar
    - $vomit + dark/black/gritty/grainy
    - $vomit + bright red
    - spit/spat/cough/hack/bring/brought up ... red/pink/clot/black
    - cough + red/pink/rusty
  sources:
    - 'Cancer Research UK: Cancer and the risk of blood clots. https://about-cancer.cancerresearchuk.org/about-cancer/coping/physically/cancer-and-the-risk-of-blood-clots'
    - 'Greene County, Georgia: Recognizing a medical emergency. https://www.greenecountyga.gov/257/Recognizing-a-Medical-Emergency'

- id: heavy-bleeding
  sideEffect: Heavy bleeding
  redFlag: true
  urgency: emergency
  explanation: Treatment can make it harder for blood to clot. Bleeding that is heavy or will not stop needs emergency care.
  behaviour:
    - Press firmly on a wound with a clean cloth, and keep pressing.
    - For a nosebleed, lean forward and pinch the soft part of your nose.
    - Lie down if you feel faint.
  keywords:
    - $blood/nosebleed + $unstoppable
    - $blood/nosebleed + heavy/heavily/pouring/gushing/soaking/flooding/spurting/everywhere/badly/profusely
    - lot/loads/full/pool ... $blood
    - $blood a lot
    - $blood through
    - haemorrhage/hemorrhage/haemorrhaging
    - soaking/soaked ... pad/tampon/dressing/bandage
    - passing ... clots
    - =drain + filling/filled + $blood/$red/fast/quickly
    - $blood + hour/hours
    - cut/nose/$wound + still going/dripping/running/flowing ! cold/runny
    - cut/nick/graze + $unstoppable
  sources:
    - 'The Christie NHS Foundation Trust: Infection and fever advice. https://www.christie.nhs.uk/patients-and-visitors/services/acute-oncology/infection-and-fever-advice'
    - 'National Cancer Institute: Bleeding and bruising (thrombocytopenia) and cancer treatment. https://www.cancer.gov/node/901860/syndication'

- id: sepsis-signs
  sideEffect: Confusion or other signs of sepsis
  redFlag: true
  urgency: emergency
  explanation: New confusion, violent shivering, mottled skin or no urine all day can be signs of sepsis, a dangerous reaction to infection. It can happen without a fever, and every hour matters.
  behaviour:
    - 'Say: “I am having cancer treatment. Could this be sepsis?”'
    - Do not wait to see if it passes.
    - Keep someone with you, and bring your alert card if you have one.
  keywords:
    - sepsis/septic/septicaemia
    - =confused/=confusion ! fog/foggy/forgetful/app/leaflet
    - disoriented/disorientated/delirious/delirium/incoherent/hallucinating
    - not making sense
    - =making no sense
    - talking nonsense/rubbish/gibberish
    - not know where/who she/he/i is/am/was
    - not know what day
    - not/cant recognise/recognize me/us/anyone/family
    - seeing/hearing things
    - acting/behaving strange/strangely/odd/oddly/weird
    - muddled + $sudden/drowsy/sleepy/$carer_subject
    - mottled/=marbled/ashen
    - skin/face + grey/gray/blue ! dye/hair
    - clammy + cold/pale/grey/gray/blotchy
    - shiver/shake + violent/violently/$unstoppable
    - =rigor/=rigors
    - not/no/cant ... $urine + $all_day/today/yesterday/hours/since ! hold/stop/burning/pain
    - feel like dying
    - feel/think going to die ! scared/afraid/worried
    - not/no ... making/make ... sense + $carer_subject
    - not herself/himself
    - $carer_subject + rambling/babbling/mumbling/vacant/dazed/agitated
    - out of it
    - not with it
    - not know where/who
    - not know ... own name
    - =thinks its/it/shes/hes + $number/still/year/young/morning
    - skin/$leg + blotchy/patchy/lacy + cold/purple/blue
    - blood pressure + dropped/crashed/plummeted
    - =hands/=feet + cold + clammy
    - $urine + not since ... yesterday/morning/night
    - last $urine + yesterday
    - not been + $toilet/$urine + $all_day
    - $carer_subject ... not know/recognise/recognize/understand ... name/me/us/day/home
    - speaking/saying ... nonsense/strange/odd/weird things
    - not/cant tell ... where i am
    - cant stay awake + $carer_subject
    - drifting/slipping in and out
    - going/gonna/about to die + tonight/now/help ! $afraid
    - think im dying
    - knees/$leg/skin + purple + patches/blotchy/mottled
  sources:
    - 'The Christie NHS Foundation Trust: Infection and fever advice. https://www.christie.nhs.uk/patients-and-visitors/services/acute-oncology/infection-and-fever-advice'
    - 'East and North Hertfordshire NHS Trust: What is acute oncology. https://www.enherts-tr.nhs.uk/patients-visitors/our-services/chemotherapy-lister-macmillan-cancer-centre/what-is-acute-oncology/'
    - 'NICE: If you become unwell during your anticancer treatment. https://nice.org.uk/guidance/cg151/ifp/chapter/If-you-become-unwell-during-your-anticancer-treatment'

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
  sources:
    - 'SIU Medicine: Stroke. https://www.siumed.org/treatment/stroke.html'
    - 'Cancer.Net: Dizziness or lightheadedness. https://www.cancer.net/coping-with-cancer/physical-emotional-and-social-effects-cancer/managing-physical-side-effects/dizziness-or-lightheadedness'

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
    - allergic reaction ! $afraid/prevent/if/risk
    - lip/tongue/throat + $swollen/puffy/puffing/huge
    - face + $swollen ! $steroid
    - throat + closing/$tight/narrowing/constricted/blocked
    - wheeze/wheezing/wheezy
    - =hives/welts
    - =having reaction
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
    - $cannot wake/rouse/waken ! morning/mornings
    - wont/not wake/waking ! night/morning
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
  sources:
    - 'Royal Surrey NHS Foundation Trust: Oncology Treatment Hotline. https://royalsurrey.nhs.uk/cc-treatment-hotline'
    - 'Greene County, Georgia: Recognizing a medical emergency. https://www.greenecountyga.gov/257/Recognizing-a-Medical-Emergency'

- id: overdose
  sideEffect: Too much medicine
  redFlag: true
  urgency: emergency
  explanation: Too much of any medicine can do harm before you feel ill. Get help now, whether it was an accident or not. Nobody will judge you.
  behaviour:
    - Do not make yourself sick.
    - Keep the packets, and note what was taken and when.
    - Ask someone to stay with you.
  keywords:
    - overdose/overdosed/=od
    - $took/=had/gave/given too many/much + $medicine
    - $took too many/much ! time/work
    - $took all/whole/entire/handful/bottle/packet/box/loads/lots/bunch ... $medicine
    - $took whole/entire bottle/packet/pack/box/lot/strip
    - $took ... double/extra/wrong/triple + $medicine
    - $took + $medicine + $twice_or_more
    - accidentally/accident/mistake/mistakenly + $took/doubled
    - double =dosed
    - $took + $medicine + instead of
    - $took $five_or_more $medicine
    - $took more ... than
    - $took two/2/both doses/lots
    - $took + $medicine + again/already + forgot/realised
    - $took them all
    - doubled + $medicine
    - poisoned/bleach + $oneself/drank/swallowed
    - $took the lot
    - $took + $medicine + as well as
    - $took + $medicine + on top of
    - $took + $medicine + =twice
    - $took + $medicine + at once
    - $took ... weeks/days worth
    - $took ... someone/somebody elses
    - too many/much $medicine
    - more $medicine than
    - $took + $medicine + vodka/whisky/wine/gin/alcohol
    - $took it/them twice
  sources:
    - 'Greene County, Georgia: Recognizing a medical emergency. https://www.greenecountyga.gov/257/Recognizing-a-Medical-Emergency'

- id: suicide-plan
  sideEffect: Planning to end your life
  redFlag: true
  urgency: emergency
  showsCrisisLine: true
  explanation: We are so sorry that you are in this much pain, and glad that you said it. Your life matters. If you might act on these thoughts, or already have, please call for help right now. You will not be wasting anyone’s time.
  behaviour:
    - Move away from anything you could use to hurt yourself.
    - Ask someone to come and be with you, or go to where people are.
    - 'If words are hard, just say: “I am not safe, and I need help.”'
  keywords:
    - going/gonna/plan/planning/about/ready/decided/will/tried/trying/intend ... kill/hang/drown/shoot/top $oneself
    - going/gonna/plan/planning/ready/decided/will/tried ... end/take ... life
    - =going/gonna/plan/planning/ready/decided to end it
    - suicide + plan/note/attempt/tonight/method
    - goodbye/farewell note/letter
    - said/saying =goodbyes
    - saving/saved/stockpiling/hoarding/collecting/counted ... pills/tablets
    - pills/tablets lined up
    - end it + tonight/today/tomorrow
    - jump off/from ... bridge/roof/building/cliff/balcony
    - jump/step/throw ... front of ... train/bus/car
    - slit/slashed/cut wrists
    - how many/much + kill/die/lethal/fatal + $medicine
    - know how ... would/id/will do it
    - written/wrote/writing/left ... note/letter + goodbye/gone/kids/children/family
    - tonight is the night
    - have/got/made a plan + die/end/pills/tonight
    - wont be here/around + tomorrow/morning/longer
    - =take/swallow all/whole ... pills/tablets/bottle ! with/morning
    - =take them all
    - rope/noose/gun + bought/ready/got/use/loaded
    - this is goodbye
    - last night alive
    - goodbye + done/forever/sorry/everyone/world/enough
    - think/thinking/thought/tempted/want + take/taking/swallow + all/whole ... pills/tablets/bottle/meds
    - ways/way/how to die/end/kill ! nausea/$pain/time/germs
    - painless/easiest/quickest ... way + die/go/out
    - giving/given away ... things/belongings/stuff
    - affairs in order + tonight/ready/done
    - standing/sitting/stood on ... bridge/ledge/edge/tracks ! bed
  sources:
    - 'nidirect: Mental health emergency, if you’re in crisis or despair. https://nidirect.gov.uk/node/2219'
    - 'Hertfordshire Partnership University NHS Foundation Trust: Don’t struggle alone. https://www.hpft.nhs.uk/news/don-t-struggle-alone-change-the-narrative-on-suicide/'
