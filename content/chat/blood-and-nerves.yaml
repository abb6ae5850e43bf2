- id: neuropathy
  sideEffect: Tingling or numb hands and feet
  therapyTags: [chemotherapy, aftercare]
  profileSideEffect: polyneuropathy
  linkedSideEffects: [polyneuropathy]
  explanation: Some chemotherapy affects the nerves of the hands and feet, causing tingling, numbness or burning. This is called neuropathy. Tell your team before your next treatment, because they may adjust it to protect your nerves.
  selfHelp:
    - Wear supportive shoes, indoors too.
    - Check your feet each day for cuts you may not feel.
    - Test bath water with a thermometer, and use oven gloves.
  homeRemedies:
    - Keep hands and feet warm with soft gloves and socks.
    - Massage them gently with plain moisturiser.
    - Roll a soft ball under each foot while you sit.
  behaviour:
    - Clear loose rugs and leave a night light on.
    - Practise balance beside a worktop you can hold.
    - Do not drive if you cannot feel the pedals well.
  callTeamIf:
    - The tingling is new, spreading or painful.
    - Buttons, writing or walking are getting harder.
    - You have tripped or fallen.
  followUp:
    question: Which is closest to what you feel?
    answers:
      - label: Tingling or numbness in fingers or toes
        redFlagTopicId: null
      - label: New weakness in my legs, or trouble walking
        redFlagTopicId: spinal-cord-signs
      - label: Sudden numbness on one side
        redFlagTopicId: stroke-signs
  keywords:
    - neuropathy/polyneuropathy/cipn
    - $numb ! emotionally/happy/glad/joy/love/good/inside/emotion/think/anymore !! cry/bawling/depressed/lonely/isolated/empty/sad
    - $numb + $hands_or_feet
    - $hands_or_feet + burning/buzzing/fizzing/dead/electric/asleep/fire/freezing/cold/fuzzy ! =palms/cramp/wrist/=thumbs
    - nerve damage
    - $cannot/fumbling ... buttons/zips
    - keep dropping ! $low_immunity/count/platelet/weight/pressure/level/off
    - dropping things
    - walking on ... cotton/pebbles/glass/sand/sponge/gravel/marbles !! cracked/peeling/knee
    - =feet/=toes/=fingers/fingertip ! $number/hair/meter/metre/inch ?
    - $hands_or_feet + wool/cardboard/wood/sponge/=ice/needles/ants/crawling/clumsy/wrapped/zaps/shocks/shooting
    - clumsy
    - $cannot ... hold/grip/pick/fasten/write + pen/cup/=things/coins/needle/jar
    - cant feel ... floor/ground/pedals
    - $numb + hands and feet
    - $hands_or_feet + fizz/fizzy/static/vibrating/humming/novocaine/blocks/sparks/zinging/pins
    - like ... sock/socks + bunched/rolled/wrinkled/wearing
    - walking on ... foam/clouds/pillows/lego/stones/bubble/cushions/pins
    - fumble/fumbling/butterfingers
    - things slip/slipping + $hands_or_feet
    - $cannot + =earrings/laces/jewellery/clasp/=typing
    - $hands_or_feet =gone/=go/=going to sleep
    - $hands_or_feet + fall/falling asleep
    - nerve pain + $hands_or_feet
    - burning/crawling/buzzing sensation ?
    - extremities + $numb/burning/cold
    - walking on ... marshmallows/jelly/wool/sponges/rocks/needles
    - $hands_or_feet + =padded/wooden/dull/muffled/leathery/rubbery ! =palms/$pain
    - like ... socks/gloves + barefoot/not/on/$hands_or_feet
    - feeling/sensation + back/return + $hands_or_feet
    - gravel/pebble/stone/sand + shoe/sock
    - =nerve/=zap/=zaps/=shocks/=fizzing/=buzz ! wracking/racking ?
    - $hands_or_feet + odd/funny/weird/strange/peculiar !! $rash/$itchy/nail
    - $hands_or_feet + $pain & $numb/neuropathy/nerve/burning/chemo/chemotherapy/taxol/paclitaxel/taxotere/docetaxel/abraxane !! joint/nail/palm/$red/peeling
    - fingertip + $pain
    - neuropathy/neuropathic + $hands_or_feet/peripheral/$pain/worse
    - like wearing ... gloves/mittens
    - $leg/limbs fall/falls/falling asleep
    - electric/electrical shock/zap ?
    - pinsandneedles
    - $numb & carpal tunnel
    - tingle/tingly/=numbness/paresthesia/paraesthesia ! emotional/emotionally
    - $numb + =arms + =legs/$hands_or_feet
    - tingle/tingly/prickly/burning/buzzing + =legs/=shins/limbs
    - nerve pain + $numb/body/=legs/chemo/taxol/paclitaxel
    - =toes/fingertip + stabbing/stinging/jabs/electric + $pain
    - peripheral/sensory + nerve/damage/$numb
    - ice/icing/frozen/cryotherapy + gloves/mitts/mittens/booties/socks/slippers
    - neuritis/dysesthesia/dysaesthesia
    - $cannot ... thread/fasten needle/necklace/bracelet
    - walking on ... socks
    - =pn + $hands_or_feet/chemo/taxol
    - numbish
  sources:
    - 'American Cancer Society: Peripheral neuropathy. https://www.cancer.org/treatment/treatments-and-side-effects/physical-side-effects/nervous-system/peripheral-neuropathy/what-is-peripherial-neuropathy.html'

- id: infection-risk
  sideEffect: Avoiding infections
  therapyTags: [chemotherapy, targeted]
  explanation: Chemotherapy and some targeted treatments lower your white blood cells, often most in the second week. An infection can then become serious within hours, so knowing when to call matters most.
  selfHelp:
    - Wash your hands before eating and after the toilet.
    - Check your temperature whenever you feel off colour.
    - Clean and cover small cuts straight away.
  homeRemedies:
    - Moisturise so your skin does not crack.
    - Rinse your mouth with lightly salted water after meals.
    - Wash fruit and salad well, and cook eggs, meat and fish through.
  behaviour:
    - Ask people who are ill to visit another time.
    - Wear gloves in the garden, and leave pet litter to someone else.
    - Keep a thermometer and your team’s number where you can find them at night.
  callTeamIf:
    - Your temperature is 37.5 °C (99.5 °F) or more, or below 36 °C (96.8 °F).
    - You feel shivery or unwell, whatever your temperature.
    - You have been near someone with chickenpox, shingles or measles.
  followUp:
    question: How do you feel right now?
    answers:
      - label: Well, I just want to be careful
        redFlagTopicId: null
      - label: I have a temperature
        redFlagTopicId: fever
      - label: Shivery or unwell
        redFlagTopicId: chills
  keywords:
    - infection/germ/bug/=colds/flu/covid + risk/avoid/prevent/catch/protect/prone/$afraid/picking
    - =infections ! yeast
    - neutropenia/neutropenic/neutrophil/immunocompromised/=immunity/wbc
    - immune system
    - white blood/cell/count
    - white blood cell/count
    - catch/catching cold/something/everything
    - =crowds/=crowded !! anxious/anxiety/panic/lonely/alone/$oneself
    - has/have a cold
    - safe + crowd/people/grandchildren/visitors/bus/pool/restaurant
    - mask/masks + wear
    - =count/=counts + low/down/dropped ! platelet/red
    - grandson/granddaughter/kids/child/son/daughter/husband + cold/bug/sniffles/virus
    - avoid/away/safe/ok/okay/risk + sick/ill/poorly/snotty people/kids/children/grandkids/friend
    - neuts/neutrophils/anc/leukocytes/leukopenia/leucopenia/lymphocytes/nadir/immunosuppressed/germaphobe/germophobe
    - defences/defenses/resistance + low/down/weak
    - hand washing/sanitiser/sanitizer/gel
    - germs
    - safe/risky + cinema/party/wedding/shops/supermarket/church/gym/transport/grandkids
    - pick/picking/catch + up/every + bug/virus
    - no/zero =immunity/defences/defenses/neutrophils
    - no immune system
    - $contagion + $prevention
    - catch/pick/picking ... $contagion
    - shielding/quarantine/hygiene ! sleep
    - cat/kitty litter
    - more likely to catch
    - visitors/visit/visiting + $contagion/safe
    - fight/fighting ... $contagion
    - $contagion ! bite/sore ?
    - =counts/=defences/=immunity/=resistance + dip/up/boost/weak/lowest
    - low/nadir week/days + safe/avoid/skip/should/go
    - =catching + keep/stop/$prevention/$afraid
    - pick/picking something/anything up !! bend/bent/floor/drop/heavy
    - not get/catch ... $contagion
    - public transport !! anxious/anxiety/panic
    - flu/covid jab/shot/vaccine + family/husband/kids/protect
    - stay/keep well/healthy + $therapy/counts/winter
    - self/im/been/keep =isolating
    - wbc/anc/neutrophils/neuts/=whites + low/lower/drop/down/tanked ! $eye
    - litter box/tray
    - food safety/hygiene
    - wash/washing fruit/vegetables/veg/produce/salad
    - mask + prevent/protect/enough/need/should
    - sushi/unpasteurised/unpasteurized/buffet/gardening/houseplants/pets/manicure/pedicure/tub/pool + safe/ok/okay/risky/dangerous/avoid & chemo/chemotherapy/cycle
    - precautions + take/around/chemo
    - visitors + wash/mask/limit/allowed
    - =isolate + should/need/must/chemo/counts/self
    - immune compromised/suppressed/problem/deficiency/deficient/support/function
    - avoid/prevent/keep/risk ... =getting sick/=ill !! nausea/$vomit/car/eat
    - around/near/with/from/avoid sick/=ill/poorly people/person/kids/children/relatives/coworkers
    - disinfect/sanitise/sanitize/contagious/contamination/=distancing/facemask/=masks/lockdown ?
    - without/no/use/using mask ! sleep/eye/radiotherapy
    - =exposed/=exposure/contact + $contagion
    - covid/coronavirus + careful/cautious/vulnerable/safe/concerned
    - can/safe/ok/okay/avoid + eat + sushi/unpasteurised/unpasteurized/oysters/shellfish/brie/deli
    - around/near/see/hug ... grandkids/grandchildren/grandbaby/toddlers/kids/people/pets + safe/dangerous/risky/careful
    - mask/=masking + plane/flight/church/store/public/crowd/outside
    - salad bar
    - not ... catch anything/everything/something
  sources:
    - 'The Christie NHS Foundation Trust: Infection and fever advice. https://www.christie.nhs.uk/patients-and-visitors/services/acute-oncology/infection-and-fever-advice'
    - 'NICE: If you become unwell during your anticancer treatment. https://nice.org.uk/guidance/cg151/ifp/chapter/If-you-become-unwell-during-your-anticancer-treatment'

- id: anaemia
  sideEffect: Anaemia
  therapyTags: [chemotherapy, targeted]
  linkedSideEffects: [fatigue]
  explanation: Anaemia means having too few red blood cells to carry oxygen. It can leave you pale, tired and light-headed. Only a blood test can show it, and your team can treat it.
  selfHelp:
    - Spread jobs through the day, with rests between.
    - Stand up in stages.
    - Eat foods with iron, such as lentils, eggs and leafy greens.
  homeRemedies:
    - Have peppers, berries or broccoli with meals to help absorb iron from food.
    - Drink tea and coffee between meals instead of with them.
    - Wear warm layers if you feel the cold.
  behaviour:
    - Keep your blood test appointments.
    - Keep exercise gentle until your count recovers.
    - Ask your team before starting any supplement.
  callTeamIf:
    - You get out of breath more easily.
    - Your heart races or pounds.
    - You feel dizzy or much more tired than before.
  followUp:
    question: How is your breathing?
    answers:
      - label: As usual
        redFlagTopicId: null
      - label: I get breathless more easily
        redFlagTopicId: cough-or-breathlessness
      - label: I am breathless at rest
        redFlagTopicId: breathing-difficulty
  keywords:
    - anaemia/anemia/anaemic/anemic/haemoglobin/hemoglobin/hb/ferritin
    - iron + low/deficiency/deficient/level/panel/saturation/results/infusion/test
    - red blood cell/count
    - red cell/count
    - blood transfusion
    - pale/paler/pasty
    - pale/paler/pasty + $tired/look
    - white as sheet/ghost
    - low + blood count
    - low blood ! pressure/sugar/platelet
    - blood + low + iron/red
    - no colour/color + face/cheeks
    - washed out + look/pale
    - look + ghost/ghostly/peaky/wan/pallid
    - pallor
    - red count/cells + low/down/dropped
    - hgb/transfusion/rbc/haematocrit/hematocrit
    - iron + rich/food/down/more/stores
    - build/boost ... =blood
    - =iron ! board/shirt/clothes/cast ?
    - blood count ?
    - lost/no/lack ... colour/color + cheeks/lips/face
    - anaemic/anemic/anaemia/anemia/haemoglobin/hemoglobin/hgb/hb + $tired
    - haemoglobin/hemoglobin/hgb/hb/ferritin/rbc/hematocrit/haematocrit/hct/=reds + low/drop/down/fell/$number
    - h and h
    - crave/chew/chewing ice ! cream
    - complexion + chalk/white/grey/gray/sallow
  sources:
    - 'Canadian Cancer Society: Low red blood cell count (anemia). https://cancer.ca/en/treatments/side-effects/low-red-blood-cell-count'

- id: bruising
  sideEffect: Bruising easily
  therapyTags: [chemotherapy, targeted]
  explanation: Treatment can lower your platelets, which help blood to clot, so small knocks leave bigger marks. Bruises that appear for no reason need a blood test, so call your team about those today.
  selfHelp:
    - Brush with a soft toothbrush.
    - Shave with an electric razor.
    - Press firmly on a cut with a clean cloth until it stops.
  homeRemedies:
    - Hold a wrapped cold pack on a fresh knock for ten minutes, but not on numb or treated skin.
    - Raise a bruised arm or leg on a cushion.
    - Use balm and moisturiser so lips and skin do not crack.
  behaviour:
    - Wear shoes indoors and gloves in the garden.
    - Blow your nose gently.
    - Check with your pharmacist before buying any medicine, as some increase bleeding.
  callTeamIf:
    - Bruises appear without a knock.
    - Your gums or nose bleed.
    - You see tiny red or purple dots on your skin.
  followUp:
    question: Is there any bleeding?
    answers:
      - label: No, only a bruise from a knock
        redFlagTopicId: null
      - label: Unexplained bruises, tiny dots or some bleeding
        redFlagTopicId: bleeding
      - label: Bleeding that is heavy or will not stop
        redFlagTopicId: heavy-bleeding
  keywords:
    - bruise/bruising
    - bruise + easily/easy/$arm/$leg/=hand/purple/black/yellow/iv/biopsy/heal/fade
    - platelet/thrombocytopenia/=plt/=plts
    - black and blue
    - bleed + easily
    - purple/blue marks
    - marks + knock/bump/slightest
    - bruise + peach/$needle_site/small/little
    - mark/marks easily
    - black/blue/purple + mark/patch + knock/bump/bumped/knocked
    - like a peach
    - bump/knock + blue/purple/black/mark
    - bruisy
    - purple/blue + patch/mark + $needle_site/cannula
    - bang/bump/knock + gone/went/turned purple/blue/black
    - platelet + low/count/drop/down
    - bang/=bump/=bumped/knock/=hit + mark/=colorful/=colourful + $body_part
    - haematoma/hematoma/contusion
  sources:
    - 'National Cancer Institute: Bleeding and bruising (thrombocytopenia) and cancer treatment. https://www.cancer.gov/node/901860/syndication'
    - 'Leeds Teaching Hospitals NHS Trust: Unwell after treatment. https://leedsth.nhs.uk/services/leeds-cancer-centre/diagnostic-treatment-services/chemotherapy-and-immunotherapy/unwell-after-treatment'

- id: fluid-retention
  sideEffect: Fluid retention
  therapyTags: [chemotherapy, antihormonal]
  linkedSideEffects: [weight_gain]
  explanation: Some treatments make your body hold on to water, so your fingers, face or feet look puffy. It usually fades after treatment. Tell your team about any new swelling, as it can also come from the heart or a clot.
  selfHelp:
    - Circle your ankles and flex your feet when you sit.
    - Cook with less salt.
    - Keep drinking as usual, unless your team has set a limit.
  homeRemedies:
    - Put your feet up on cushions.
    - Flavour food with herbs and lemon in place of salt.
    - Wear soft socks that leave no mark.
  behaviour:
    - Weigh yourself at the same time each morning.
    - Get up and move every hour.
    - Slip off rings before they get tight.
  callTeamIf:
    - Your ankles swell, or your weight jumps within a few days.
    - One arm or leg is more swollen than the other.
    - You are short of breath.
  followUp:
    question: Where is the swelling?
    answers:
      - label: Slight puffiness in my fingers or face
        redFlagTopicId: null
      - label: Both ankles, or my weight has jumped
        redFlagTopicId: heart-symptoms
      - label: One arm or leg
        redFlagTopicId: swollen-limb
  keywords:
    - fluid/water retention
    - retaining/holding ... water/fluid
    - oedema/edema/waterlogged/cankles
    - puffy/puffiness !! crying/cried
    - puffy/puffiness + face/ankle/=feet/=legs/=hands/=fingers
    - =fingers/=hands + $swollen
    - moon face
    - face + $swollen/round & $steroid
    - shoes/=rings + $tight
    - socks + marks/dents
    - $swollen ! $belly/gas/wind/head/$stiff/photo/battery/anxiety/fatter
    - =fingers + sausages
    - feel + puffed up
    - holding/retaining + fluid/water + $cancer_drug/puffy
    - =rings/=shoes + wont/not/stuck + fit/off/on
    - sock + lines/rings/indents/grooves
    - face/cheeks + rounder/moon/hamster/chipmunk/bloated
    - hang/hold/store/carry/keep/cling ... $fluid ! down/bottle/drink
    - $fluid + ankle/=feet/=legs/weight/extra ! drink/$wound/cool/cold/warm/soak
    - =ankles/=feet/=fingers/=hands/face/i + puff up
    - =shoes/=slippers/=rings + snug/pinch/fit
    - cant ... =ring/=rings off/on
    - like sponge + $fluid
    - =retaining/=retention ?
    - =socks + cut/dig/$tight
    - body + hold/hang/cling on/onto
    - =rings/=shoes not/wont fit
    - face/cheeks + bloat/puffy/chipmunk/moon/fat & $steroid/decadron
    - =fluid + puffy/puffiness/$swollen/pudgy/=fingers/body/taxotere/docetaxel/$steroid ! drink !! $operated_area/$arm/$lymph_nodes
    - michelin/doughboy
  sources:
    - 'Cancer Research UK: Side effects of tamoxifen. https://www.cancerresearchuk.org/about-cancer/cancer-in-general/treatment/cancer-drugs/drugs/tamoxifen/side-effects'
    - 'American College of Cardiology: Breast cancer and your heart, signs and symptoms. https://www.cardiosmart.org/topics/cancer-treatment-and-your-heart/breast-cancer-and-your-heart/signs-and-symptoms'

- id: dizziness
  sideEffect: Dizziness
  linkedSideEffects: [fatigue]
  explanation: Feeling light-headed can come from drinking too little, low blood counts, blood pressure or a medicine. It is worth telling your team, because the cause can often be put right.
  selfHelp:
    - Sit or lie down as soon as it starts.
    - Sit on the edge of the bed for a minute before standing.
    - Eat regularly, so you are not running on empty.
  homeRemedies:
    - Drink a glass of water before you get up.
    - Flex your feet a few times before standing.
    - Open a window and rest your eyes on something still.
  behaviour:
    - Hold the rail on stairs.
    - Do not drive or climb while you feel dizzy.
    - Keep showers warm instead of hot, and sit if you need to.
  callTeamIf:
    - It lasts more than a day or two.
    - It comes with sickness, diarrhoea or a temperature.
    - You have fallen.
  followUp:
    question: Has anything else happened?
    answers:
      - label: No, it passes quickly
        redFlagTopicId: null
      - label: I fainted, or nearly did
        redFlagTopicId: collapse
      - label: My heart is racing
        redFlagTopicId: heart-symptoms
      - label: My speech, sight or balance changed suddenly
        redFlagTopicId: stroke-signs
  keywords:
    - $dizzy
    - $dizzy + stand/standing/stood/spell/moment/bend/bout/episode
    - unsteady/wobbly/swimmy
    - off/losing/poor balance
    - balance off/bad
    - head + swim/swimming/floaty/=light/swirling/helium
    - like ... boat/ship/drunk + stand/walk/floor
    - seeing stars
    - =spinning ! class
    - funny turn
    - head + whoosh/whooshy/spinny/spin/reeling
    - room/floor/ground + moves/moving/sway/tilt/round
    - stars/spots/sparkles + stand/standing/stood
    - off kilter
    - steady $oneself
    - hold/grab + wall/furniture + stand/steady
    - like im on ... boat/ship/roundabout/carousel ! $belly/sick
    - head + $odd/fuzzy/light + stand/standing/stood/bend
    - $lack balance/equilibrium/coordination
    - balance + problem/trouble/issue/difficulty/terrible/awful/worse/gone/poor/shot ! account/bank/card/hormone/diet/work/life/out
    - equilibrium/disequilibrium/imbalance ! hormone/hormonal
    - whirl/whirling/swaying/tipsy/reeling/spinny
    - wonky/odd/funny/weird/strange/whoosh/sway/swim + stand/get up/fast/quickly
    - wonky/odd/funny/weird/strange + when i stand
    - off ... roundabout/boat/carousel/waltzer
    - hold/grab ... rail/wall/something + stand/get
    - head/room/world goes/going/went round
    - =spins ! class/wheel/machine
    - rush to head
    - seasick/wobbly/spacey/unsteady + walk/stand/rise/bend
    - $dizzy + get/sit/got up
    - make/makes/made me $dizzy
    - feel floaty
    - rocking/swaying + boat/ship/sensation
    - orthostatic/bppv/vestibular/dizzing
    - world/walls/everything =moving/sway/tilt/rocking ! on/fast/forward/quickly
    - =unbalanced/disoriented/unsteadiness ! diet/hormone/$breast ?
    - feel/felt drunk
    - light head
    - feel/sensation like/of ... =falling/tipping ! apart/asleep/behind/love/hair/into/out/pieces ?
    - low blood pressure ?
    - $dizzy + spacey/foggy/unsteady/wobbly/constant/turn/lying/walk
  sources:
    - 'NHS 111 Wales: Dizziness. https://111.wales.nhs.uk/dizziness'

- id: headache
  sideEffect: Headaches
  therapyTags: [antihormonal, chemotherapy, targeted]
  linkedSideEffects: [anxiety, sleep_disorders]
  explanation: Headaches can come with treatment, poor sleep, tension or too little to drink. Most are mild and pass. A sudden, severe one is an emergency. One that is unlike your usual headaches needs a call to your team.
  selfHelp:
    - Check your temperature first.
    - Drink a large glass of water and have something to eat.
    - Rest somewhere dim and quiet.
  homeRemedies:
    - Lay a cool cloth across your forehead.
    - Rub your temples and the base of your skull in small circles.
    - Let your jaw and shoulders drop, and breathe out slowly.
  behaviour:
    - Keep meals, sleep and coffee to a steady pattern.
    - Have regular breaks from screens.
    - Note when headaches come and how long they last.
  callTeamIf:
    - Headaches keep returning, or are worse when you wake.
    - You are also sick or your sight changes.
    - You have had immunotherapy.
  followUp:
    question: What is this headache like?
    answers:
      - label: Mild and familiar
        redFlagTopicId: null
      - label: Sudden or severe
        redFlagTopicId: stroke-signs
      - label: I have had immunotherapy
        redFlagTopicId: severe-weakness
      - label: It comes with a temperature
        redFlagTopicId: fever
  keywords:
    - $headache
    - head + pressure/$tight/throbbing
    - temples + $pain
    - head + vice/vise/band/heavy
    - forehead/temple/skull + $pain/pressure/band/pounding
    - $pain behind $eye
    - bad/thick/thumping/banging head
    - head + thumps/pounds/killing
    - head + thumpy/achy/poundy/throbby
    - head + tension/tense/ache/band/squeezed + in/round/around/across
    - head/skull/forehead + clamp/tension/throb
    - $pain over/above ... eyebrow/$eye
    - headachy/headachey
    - dull/muzzy/achy/heavy/sore head
    - $pain + brow/skull/temples
    - skull + $tight
    - give/gives/gave/bring/brings/trigger/cause/leave ... $headache
    - mild/dull/daily/recurring/frequent/tension/sinus/cluster/morning/slight/nagging/type headache/migraine
    - head/skull + hammering/congestion
    - $pain/pressure ... back/top/side/front/base of head/skull
    - $pain + back/top/side/front/base of head/skull !! hair/scalp
    - back/top/side/front/base of head/skull ! hair/thought/voice/mind ?
    - head/=temples/skull + squeezed/squished/crushed/pulsing/pulsating/bursting
    - sinus pressure/pain
    - =temples ?
    - get/got/relieve/rebound/chronic/constant/monthly/bad/ocular/hormonal headache/migraine
    - pressure behind $eye
    - $tight band + head/forehead/skull
  sources:
    - 'Macmillan Cancer Support: G-CSF. https://www.macmillan.org.uk/information-and-support/treating/supportive-and-other-treatments/supportive-therapies/g-csf.html'
    - 'Breast Cancer Now: Breast cancer recurrence symptoms. https://breastcancernow.org/about-breast-cancer/diagnosis/breast-cancer-recurrence/breast-cancer-recurrence-symptoms/'
    - 'Society for Immunotherapy of Cancer: Side effects. https://www.sitcancer.org/connectedold/p/patient/resources/side-effects'
