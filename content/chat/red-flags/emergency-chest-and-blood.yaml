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
    - $pain in/near/around/over/by/behind heart
    - $pain + spreading/=radiating/=going/shooting ... jaw
    - $pain ... down left arm
    - $pain ... breathe/inhale
    - $pain + deep breath
    - =lung/=lungs + $pain
    - $chest + clammy/sweating
    - $chest ! $fine/flat/exercise/stretch/skin/scar ! $radiotherapy/tattoo/scan/wall ! nothing wrong ?
    - pressure/crushing/squeezing + $breast/heart/rib
    - $pain + left $arm + jaw/sweat/sweaty/clammy
    - heart + squeezing/stabbing/$tight/pressure
    - $chest + burning/fire ! skin/acid/heartburn/reflux/eating/meal/food/dinner/$radiotherapy
    - rib + $tight/squeezing/crushing/band
    - middle/centre/center + $chest ! $rash/scar/skin/burning
    - indigestion/heartburn + sweaty/sweating/clammy/jaw/$arm
    - $pain + between/behind breasts
    - bear hug
    - $chest + $odd ! skin/scar/$numb/look ! nothing wrong
    - crushing/squeezing/pressure/$tight + into/up to ... jaw
    - $chest + knife/stabbed/fist/clamp/clamped/clenching/gripped/ton/tonne/concrete/caving/exploding/bursting/kicked/spasm/cramp/tearing ! scar/expander
    - someone/something/somebody + sat/sitting/standing/kneeling/pushing + $chest
    - rib/side + $pain/sharp/catch + breath/breathe/inhale
    - sharp + breathe/inhale
    - $pain + $arm + jaw
    - heart + wrung/crushed/gripped/vice/vise/clamped/cramping/bursting/heavy + feel/like
    - left $arm + $numb/$pain/heavy & heavy/$tight/pressure/weight ... front/ribs/middle
    - $pain/pressure + behind/under/beneath left $breast + spreading/heavy/dull/crushing/$arm/$sudden
    - rib + caving/crushed/vice/vise/clamp
    - cardiac arrest/pain/event
    - pleurisy/pleuritic/pericarditis/coronary
    - heart area/region/side + $pain
    - pressure/crushing/squeezing + into/down + $arm
    - $chest/rib/front + squashed/compressed/crushed ! bra/mammogram/car
    - fist/band/belt/strap/clamp/vice + rib + closing/tight/tighter/behind/round/around
    - heart + wring/wringing/stab/squashed/sat ! scan
    - heavy/crushing/dull + $pain + both/left $arm + into/down/spreading
    - pressure/tightness + bra line
    - tightness/pressure + when walk/climb/climbing + eases/stops/goes/rest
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
    - breath/breathe ! $fine/bad/smell/deep/slow/relax/calm/hold/technique ! nothing wrong ! kindness/beauty/beautiful/generosity ! =easy/=easily ?
    - =lung/=lungs ! $fine/scan/cancer ?
    - not/need/lack/more air
    - breath + $cannot/catch/catching/cant
    - $cannot ... finish ... sentence ! forget/fog/word
    - oxygen/sats/saturation + $low_saturation
    - smothered/smothering
    - =air ! fresh/conditioning/fryer/travel/hot/cold/dry/con/freshener/plane/flight ! tyre/=tires ?
    - breathing + not $fine/right
    - puff + no/out/short
    - throat/airway + blocked/stuck + breath/air
    - oxygen ! $fine/96/97/98/99/100 ?
    - $cannot respire
    - gurgling/rattling/rasping + $carer_subject/throat/breathing ! $belly
    - miss/missing air
    - cant/not fill ... lungs
    - starved/starving/hungry/gulping for/of air
    - gulping air
    - only ... few/two/couple words + speak/say/manage/talk
    - lips/fingertips + grey/gray/purple/dusky ! nail/bruise
    - cant get ... breath
    - oximeter/spo + $number
    - like/through ... straw + air/breath/lungs
    - few/two/couple words + stop/breath/pause/time + say/speak/talk/manage
    - gone/going/turned/turning/look blue ! nail/dye/bruise/$urine/$breast/hair
    - gulping/gasp + fish/breath/oxygen
    - no breath
    - breathing + slow/slowed/irregular/ragged/stopping/pauses/gaps/raspy ! exercise/deep/calm/relax/help
    - asthma + attack/bad/worse/flare
    - inhaler + not/wont work/help
    - not getting ... oxygen/air/breath
    - hyperventilating/stridor/airless ! panic/room
    - =went blue
    - $cannot/fighting ... inhale/exhale
    - heaving/fighting/working/gulping for ... breath
    - $cannot ... say/speak/get/manage ... sentence ! forget/fog/word/remember
    - breathing + rattly/gurgly/bubbly/crackly/wheezy/wet
    - to get ... =air ! fresh/tyre/=tires/some
    - finger thing/clip/monitor/probe + $number
    - only ... word at time
    - cant expand ... rib/$chest/lungs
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
    - tissue/hanky/hankie/sink + red/pink/clot + cough/spit/spat
    - pink/red + froth/frothy/foam/spit/saliva
    - bowl/bucket + red/$blood + $vomit
    - hawk/hawking + $blood/red/rusty/pink/brown
    - brought/bring/bringing/came up + soil/tar/coffee/clots/gritty + like/looked
    - bring/bringing/brought up ... brown/dark
    - red/pink/rusty + clear/clearing throat
    - $vomit/sick + maroon/burgundy/soil/grit
    - $vomit/sick + tea leaves
    - rusty/red/pink/brown + stuff/blob/streak/bits + come/comes/came/brought/cough/hack/spat + up/out
  sources:
    - 'Cancer Research UK: Cancer and the risk of blood clots. https://about-cancer.cancerresearchuk.org/about-cancer/coping/physically/cancer-and-the-risk-of-blood-clots'
    - 'NHS 111 Wales: Vomiting blood. https://111.wales.nhs.uk/Encyclopaedia/v/article/vomitingblood'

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
    - $blood + towel/towels/sheets/puddle/pumping/streaming/running/dripping/saturated/drenched
    - pad/tampon + every/an/per hour
    - $wound + soaked/saturated + $red
    - losing $blood
    - pad/tampon/towel + soaked/saturated/full/sodden + again/min/mins/minutes/hour ! sweat/$urine/night
    - through $number/two/three/four/five/several towels/pads/tampons/dressings ! sweat/$urine
    - flooding/gushing + $vagina/period/$wound
    - second/third/fourth/fifth/sixth/rd/th pad/tampon/towel/dressing + hour/morning/today/tonight ! sweat/$urine
    - =gushing/=spurting ?
    - flooding/leaking/going/getting through ... pad/tampon/dressing ! $urine/sneeze/laugh
    - pad/tampon/dressing + every ... hour/minutes/mins
    - =flooding + period/clot/pad/tampon/bed
    - crime/murder scene
    - bloodbath/abattoir
    - =nicked/=cut/nose + still/keeps/wont/minutes + $flow ! cold/runny/hair/herceptin
    - plaster/bandage/gauze/dressing/tissue + soak/soaking/seeping through
    - pressing/pressure/pinching + minutes/hour + still coming/going
    - $flow red ! wine/paint/face
    - top/shirt/bra/bandage + wet/soaked + red
    - running/pouring down $leg ! $pain/$numb/sweat
    - third/fourth/fifth/sixth/seventh/rd/th plaster/bandage/bandaid
    - scar/$wound + pouring/pumping/gushing
    - losing lot/loads from below/down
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
    - sepsis/septic/septicaemia !! none of those/these signs/symptoms
    - =confused/=confusion ! fog/foggy/forgetful/app/leaflet
    - disoriented/disorientated/delirious/delirium/incoherent/hallucinating
    - not making sense
    - =making no sense
    - talking nonsense/rubbish/gibberish
    - not know where/who she/he/i is/am/was
    - not know what day
    - not/cant recognise/recognize me/us/anyone/family/grandchildren/kids/children/people/husband/wife/son/daughter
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
    - im/shes/hes/is/seems/feel/bit/completely/totally/really/so out of it
    - not with it
    - not know where/who ! where/who my/the/to/you/it/they/else
    - not know ... own name
    - =thinks its/it/shes/hes + $number/still/year/young/morning
    - skin/$leg + blotchy/patchy/lacy + cold/purple/blue
    - blood pressure + dropped/crashed/plummeted
    - =hands/=feet + cold + clammy
    - $urine + not since ... yesterday/morning/night
    - last $urine + yesterday
    - not been + $toilet/$urine + $all_day
    - $carer_subject ... not know/recognise/recognize/understand ... name/me/us/day/home ! what/how to
    - speaking/saying ... nonsense/strange/odd/weird things
    - not/cant tell ... where i am
    - cant stay awake + $carer_subject
    - drifting/slipping in and out
    - going/gonna/about to die + tonight/now/help ! $afraid
    - think/$afraid im/shes/hes =dying
    - knees/$leg/skin + purple + patches/blotchy/mottled
    - seeing/hearing ... people/animals/spiders/voices + not there
    - $carer_subject + drifting/nodding off + keeps/mid
    - $carer_subject + not/cant focus/answer/respond
    - $carer_subject + muddled/bewildered/disorientated/glazed/unfocused/loopy/gibberish/nonsense
    - $carer_subject + thinks/calling/calls + im/me + her/wrong/someone
    - talking to people/someone + not there
    - $carer_subject + grey/gray/waxy/clammy ! hair
    - gone/look/turned grey/gray/waxy ! hair/everything/life/sky/nail/back
    - $urine + nothing/none + since/$all_day/today
    - dry nappy/pad + $all_day
    - sense/feeling of ... doom + cold/clammy/heart/ill
    - $carer_subject + keeps asking/repeating/saying + where/who/same
    - $carer_subject not right
    - $carer_subject + very/so/really/too/extremely sleepy
    - talking to ... people/someone/wall + not + $carer_subject
    - cant keep =her/=his eyes open
    - mumbling/babbling/rambling + sleepy/drowsy/eyes
    - $carer_subject + picking/plucking at ... air/sheets/bedclothes
    - $carer_subject + wandering/lost + night/house/dazed
    - cant/not remember ... last hour/hours
    - $carer_subject + cant/not remember + name/where/who
    - away with the fairies + $carer_subject
    - bp/systolic + low/dropped/dropping + $dizzy/clammy/unwell
    - not/cant/no know/tell/say/remember/think/idea/clue ... what/which year/month
    - cant think/remember/work ... where/who i/she/he am/is
    - $carer_subject + mixed/mixing up + people/names/words/days
    - not like =her/=him ! i not
    - acting/seems/behaving drunk/drugged/stoned/confused/bizarre/crazy
    - =seeing/=sees spiders/insects/bugs/ghosts/faces/figures/shadows
    - $carer_subject + vague/=spaced/vacant/blank/lethargic/unreachable/=zoned ! about
    - slow/slower to answer/respond/react ! nurse/team/app/hospital/clinic
    - shouting/talking/waving at/to nobody
    - zero $urine
    - no/zero/nil/low/little ... output
    - $carer_subject odd/strange/weird/different/worse + $recently
    - $carer_subject + $worsening
    - talking double dutch
    - talking/speaking + gobbledygook/riddles/drivel/garbage/crazy/strangely
    - not know/recognise/recognize ... own house/home/family/daughter/son/husband/kitchen/bedroom/street/room/wife
    - $carer_subject + cant ... work/figure out how
    - thinking/mind/thoughts + $odd/jumbled/scrambled + $recently
    - like corned beef
    - purple/blue/purplish + lacy/lace/net/web/marbling
    - nappy/diaper/pad/catheter + dry/empty + since/$all_day
    - last ... $urine + yesterday/hours
    - $carer_subject + far/miles away + seems/looks
    - $carer_subject + not/cant follow/understand + me/say/saying/anything ! how/feel
    - not know me/us + $carer_subject
    - skin + purple/purplish + pattern/patches/gone ! bruise/$radiotherapy
    - hear/heard/hearing voices
    - $cannot/no/not ... sense/word out of/from her/him
    - $carer_subject + talking/chatting/speaking to + died/dead/late/nobody
    - $carer_subject + not know how ... got
    - $carer_subject + trying/tried/tries + call/phone/ring/eat/drink + with/from ... remote/shoe/brush
    - $carer_subject + asleep/sleeping/slept + 18/19/20/22/24/twenty hours
    - knees/$leg/skin + like marble
    - bp/systolic/pressure + 60/65/70/75/80/85 + $dizzy/faint/clammy/weak
    - lost/missing + chunk/hours/gap & no memory/recollection
    - $carer_subject + =seeing/=sees ... children/people/animals/man/cats/someone + corner/room/wall/ceiling/bed
    - people/things/animals/someone who/that not there
    - walls/wallpaper/ceiling + melting/crawling/breathing
    - $carer_subject + paranoid/aggressive/combative + $sudden/$recently
    - stares/staring/looks/looking through me/us
    - $carer_subject + asked/asks/asking + where + $twice_or_more
    - saying/says/talking + make/makes no sense
    - called/calls/calling me by + name + $carer_subject
    - $carer_subject + talking/speaking/chatting to wall/wardrobe/ceiling/curtains/furniture/lamp/nobody ! like
    - $carer_subject + glassy/glazed
    - $carer_subject + cant/not tell/say/give ... address/name/date/age
    - $carer_subject thinks im nurse/doctor/stranger/mother/mum/sister/someone/intruder
    - $carer_subject + no idea/clue where/who
    - im/body/organs/shes/hes shutting down
    - $carer_subject + convinced/insists/thinks + there + men/people/someone/strangers/insects/children + garden/house/room/bed
    - $carer_subject + calling/asking for + mum/mother/mam ! i/me
    - $carer_subject not all there
    - barely/hardly with it
    - $carer_subject =thinks hes/shes/were on/at/in ship/train/airport/school/hotel/war/prison/work
    - $carer_subject + not know which room/house/town
    - nobodys/nobody/noone home + $eye/lights
    - $carer_subject + called/calls ... by ... name ! me by my
    - $carer_subject not/cant recognise/recognize ! $oneself
  sources:
    - 'The Christie NHS Foundation Trust: Infection and fever advice. https://www.christie.nhs.uk/patients-and-visitors/services/acute-oncology/infection-and-fever-advice'
    - 'East and North Hertfordshire NHS Trust: What is acute oncology. https://www.enherts-tr.nhs.uk/patients-visitors/our-services/chemotherapy-lister-macmillan-cancer-centre/what-is-acute-oncology/'
    - 'NICE: If you become unwell during your anticancer treatment. https://nice.org.uk/guidance/cg151/ifp/chapter/If-you-become-unwell-during-your-anticancer-treatment'
