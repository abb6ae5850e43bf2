- id: hot-flushes
  sideEffect: Hot flushes
  therapyTags: [antihormonal, chemotherapy, aftercare]
  profileSideEffect: hot_flushes
  linkedSideEffects: [hot_flushes]
  explanation: When treatment lowers or blocks hormones, your body’s thermostat becomes jumpy. Waves of heat can come many times a day. They often ease with time, and your team can help if they wear you down.
  selfHelp:
    - Wear thin layers that come off easily.
    - When one starts, drop your shoulders and breathe slowly until it passes.
    - Carry a small fan.
  homeRemedies:
    - Run cool water over your wrists.
    - Mist your face from a spray bottle.
    - Keep a cold drink close by.
  behaviour:
    - Keep a diary to spot triggers such as coffee, alcohol or spice.
    - Stay active most days.
    - Ask your team before trying herbal products, as some interfere with treatment.
  callTeamIf:
    - Flushes spoil your sleep or your days.
    - They make you think of stopping treatment.
    - You feel hot and also shivery or unwell.
  followUp:
    question: Could it be a fever?
    answers:
      - label: No, it passes and my temperature is normal
        redFlagTopicId: null
      - label: My temperature is 37.5 °C (99.5 °F) or more
        redFlagTopicId: fever
      - label: I feel shivery or unwell
        redFlagTopicId: chills
  keywords:
    - $flush
    - =flush/=flushed ! toilet/$line/$wound
    - wave/surge/rush of heat
    - $sudden + $hot
    - overheating/sweating/sweaty/sweat/=boiling/roasting
    - keep/feel/get/go/so/always hot ! $vagina
    - power surge
    - tropical moment
    - heat + rising/face/neck/attack/waves
    - menopausal/menopause symptom
    - =hot ! weather/outside/today/oven ?
    - on fire + inside/within/face/minute/body
    - internal/inner + heat/furnace/thermostat/fire/inferno/combustion
    - thermostat + my/body
    - face + $red/burning/beetroot/$hot ! $rash/scar
    - strip/stripping/rip/ripping/throwing ... layers/clothes/cardigan
    - =melting/combust/sweltering
    - burning up + $flush
    - fan + need/everywhere/anywhere/carry/without/spare/melt/cool
    - $flush + awake/sleep/wake/night
    - heat + creeps/washes/whoosh/rush/surge/rises/floods/blast/=hits/=comes
    - personal/private summer
    - window/freezer/fridge + stick/head/stand/fling + $hot/cool
    - =glowing/=sweats/flushy + day/meeting/work
    - volcano/inferno/sauna/=radiator + im/feel/inside/me
    - go/went/turn/going ... beetroot/beet/scarlet/crimson/=tomato
    - fanning $oneself
    - flames/ablaze/ignite/combustion/overheat/simmering + im/me/i/day/times/feel
    - heat intolerance/intolerant/sensitivity/sensitive
    - perspiration/perspiring/hyperhidrosis
    - hot spells/episodes/attacks/surges/turns/sweats
    - peel/peeling/take/taking layers off
    - sauna/heatwave + seconds/own/private/personal/instant
    - menopause/menopausal + heat/sweat/$flush
    - surge/wave/rush/flood of warmth
    - turned/turns up my heating/thermostat
    - =flush + set/sets/trigger/bring
    - go/went + $red + $hot + moment/minute/seconds
    - furnace + im/feel/inside/me/like/body/human/into/i
    - =flash/=flashing/=flashed ! light/lights/$eye/vision/camera/drive/card/flood/sale/news/back/$pain/screen/anger
    - =hf/vasomotor/hotflash/hotflush
    - warm spells/episodes/surges/waves
    - =flash/=flashes/=flushes + trigger/worse/worsen/sets/brings/frequent/intense/hourly/constant
    - break/broke/breaking out/into ... sweat
    - =cool =off/=down + cant/need/trying/outside
    - cant tolerate/take/bear/handle heat
    - im on fire
    - head in freezer/fridge
    - desk/neck/handheld/portable/bedside/personal/ceiling/battery/mini/folding fan
    - =radiate/=radiating/=radiates heat ! $body_part
    - sensitive/intolerant/intolerance to heat
    - im/i/feel/get/always/being/uncomfortably/unbearably =warm ! $body_part/weather/outside/water/drink/bath/up/cant/blanket ?
    - =warm/=hot all the time ! $body_part
    - =fan/=fans + blowing/blast/window/winter/pointed/aimed/constantly
    - =cooling towel/scarf/pillow/spray/mist/vest/pad/mat/sheets/wipes
    - =wicking/chillow
    - heat/cold/warm/power =flash/=flashes/=flush/=flushes
    - cardigan/sweater/jumper/layers on + cardigan/sweater/jumper/layers off
    - =cooked/=cooking/=baking/blowtorch/microwaved + from inside/within
    - $lack heat tolerance
    - cant get/stay/keep =cool
  sources:
    - 'Irish Cancer Society: Dealing with menopausal symptoms. https://www.cancer.ie/cancer-information/breast-cancer/living-with/menopausal-symptoms'
    - 'Breast Cancer Network Australia: Reduce menopause symptoms from treatment. https://bcna.org.au/resource-hub/side-effects/a-to-z-of-side-effects/menopausal-side-effects/reduce-menopause-symptoms-from-treatment'

- id: night-sweats
  sideEffect: Night sweats
  therapyTags: [antihormonal, aftercare]
  linkedSideEffects: [hot_flushes, sleep_disorders]
  explanation: Night sweats are hot flushes that come while you sleep. They are common with hormone therapy. During chemotherapy, check your temperature, because a fever can make you sweat too.
  selfHelp:
    - Sleep in loose cotton or sports fabric.
    - Use two thin covers in place of one thick duvet.
    - Keep dry nightwear beside the bed.
  homeRemedies:
    - Lie on a towel you can whisk away.
    - Tuck a cool pack under your pillow and turn the pillow when you wake.
    - Have cold water within reach.
  behaviour:
    - Keep the bedroom cool and aired.
    - Leave out alcohol and spicy food in the evening.
    - Have a lukewarm shower before bed.
  callTeamIf:
    - Sweats are new and drench the bed.
    - You are losing weight as well.
    - Broken nights are wearing you out.
  followUp:
    question: What does the thermometer say?
    answers:
      - label: Normal, and I feel well
        redFlagTopicId: null
      - label: 37.5 °C (99.5 °F) or more
        redFlagTopicId: fever
      - label: Normal, but I am shivery or unwell
        redFlagTopicId: chills
  keywords:
    - night sweat
    - nightsweats
    - sweat/sweaty/drenched/soaked/soaking/dripping + night/bed/sheet/pyjamas/pajamas/nightie/nightgown/wake/woke/sleep/pjs/bedding
    - wake/woke up ... drenched/soaked/soaking/dripping/wet/sweat/sweaty
    - sheet/pyjamas/pajamas/nightie + wet/damp/change
    - sweat + through + sheet/bed/pyjamas/pajamas
    - bed/mattress/pillow + soaked/drenched/=wet/soaking
    - pool/puddle of sweat & $night/bed/wake/woke/sleep/morning/lying
    - covers/duvet + on and off
    - night sweat + awake/sleep/wake
    - $bedding + soaked/drenched/wet/damp/sodden/sopping/wringing/soggy/dripping/sweat/soaking/saturated ! $blood/$urine/tears
    - wake/woke/waking + sopping/sodden/wringing/puddle/clammy/damp
    - sleep/sleeping on ... towel
    - perspire/perspiration + night/sleep
    - shirt/top/vest/clothes + wet/soaked/damp/drenched/sopping + night/wake/woke/bed ! $wound/$blood
    - wake/woke/waking + =hot/=boiling/roasting/overheating + night
    - sweat/sweaty/perspire/overheat/drenched/soaked/=dripping/wringing/clammy + $night
    - =flushes/=flashes + wake/woke + $night
    - wake/woke + sticky/wet ! $eye/$mouth
    - duvet/covers on + off
    - fresh/dry/clean/second $bedding + $night
    - wake/woke + lather
    - covers/duvet + dripping/sweat/soaked/kick
    - soaking/drenching/nocturnal sweat
    - wake/woke + perspire
    - wringing/sopping/dripping/soaking wet + morning/$night/midnight
    - sweat/sweaty/=dripping/drenched + comforter/quilt/blanket/midnight/asleep
    - warm/warmness/=hot at/in/during ... night ! $body_part
    - night sweat + drenched/soaked/soaking/worst/worse/terrible/bad/woke
    - evening/nite/nighttime/nightly/bedtime/sleep sweat
    - night/nighttime/nightly/nocturnal =flushes/=flashes/sweat
    - too =hot/=warm/sweaty to sleep
    - wake/woke up + sweat/sweaty/clammy/drenched/soaked/sopping ! $hands_or_feet/$blood/$urine
    - night sweat + wake/woke/times/every/menopause
    - damp/puddle/swamp/sodden/saturated + $night/wake/woke ! $blood/$urine/$wound/$eye/rain/pad
    - cooling/=wicking/bamboo $bedding
  sources:
    - 'Irish Cancer Society: Dealing with menopausal symptoms. https://www.cancer.ie/cancer-information/breast-cancer/living-with/menopausal-symptoms'
    - 'Breast Cancer Network Australia: Reduce menopause symptoms from treatment. https://bcna.org.au/resource-hub/side-effects/a-to-z-of-side-effects/menopausal-side-effects/reduce-menopause-symptoms-from-treatment'

- id: joint-pain
  sideEffect: Joint and muscle pain
  therapyTags: [antihormonal, chemotherapy, aftercare]
  profileSideEffect: joint_pain
  linkedSideEffects: [joint_pain]
  explanation: Stiff, aching joints are common with hormone therapy, especially first thing, and chemotherapy can make muscles ache. Regular movement is one of the things that helps most.
  selfHelp:
    - Loosen your hands, knees and ankles before getting out of bed.
    - Walk, cycle or do gentle yoga on most days.
    - Add light strength work twice a week, if your team agrees.
  homeRemedies:
    - Start the day with a warm shower.
    - Open and close your hands in a bowl of warm water.
    - Hold a wrapped heat pack on a stiff joint, away from numb, swollen or treated areas.
  behaviour:
    - Get up and move every half hour.
    - Wear cushioned shoes.
    - Talk to your team if pain makes treatment hard to keep up, as they have options.
  callTeamIf:
    - One joint is hot, red or swollen.
    - Pain stays in one place or is worse at night.
    - It limits your everyday life.
  followUp:
    question: Which is closest to your pain?
    answers:
      - label: Stiffness that eases as I move
        redFlagTopicId: null
      - label: Back pain that is new, worsening or wakes me
        redFlagTopicId: back-pain
      - label: One limb is swollen, warm or painful
        redFlagTopicId: swollen-limb
  keywords:
    - $joint/muscle/body/=legs/$back/kneecap/skeleton/cartilage/hamstring/glutes/=quads + $pain/$stiff
    - $hands_or_feet + $stiff
    - =hand/=hands/finger/thumb/foot/feet/toe + $pain ! cramp/nerve/nail/shooting/skin/palm !! $numb/neuropathy/burning/xeloda/capecitabine/$red/pink/peeling/callus
    - arthralgia/arthritis/osteoarthritis/rheumatoid/myalgia/backache/musculoskeletal/tenosynovitis/quervain/quervains ! tylenol
    - =back pain/ache/hurt
    - =joints ! fine/ok/okay
    - achy/achey/=aches/=aching
    - $stiff/stiffen ! shoulder
    - $stiff + morning
    - $pain all over
    - everything $pain
    - trigger finger/thumb
    - feel/felt 75/80/85/90/95/99/100/ninety/eighty/hundred ! percent/degrees/times/$weight_unit
    - $joint/muscle ! account/$rash ?
    - pain/painful/ache/sore/tender/agony/throbbing/discomfort/uncomfortable/twinge/ouch/achier/sorer/niggle/stabbing ! emotionally/emotional/mental ?
    - like ... old woman/lady/man/person/granny !! =look/=looks/skin/face/hair/$tired
    - like ... year old
    - hobble/hobbling/creak/creaking/creaky/unstiffen
    - tin man ! taste/$mouth
    - thumb/finger/$joint + click/clicking/lock/grinding/=catching/=catches/=triggering/=bent
    - $joint/muscle + $pain/$stiff + tamoxifen/anastrozole/arimidex/letrozole/femara/exemestane/aromasin/=ai/=ais/taxol/paclitaxel/taxotere/docetaxel
    - cant open jars
    - $cannot ... make/making fist
    - aged ... years !! skin/face/=looks/=look
    - thumb/=fingers + $pain + click/lock/morning/bend
    - $joint/=fingers + seize/rusted/grind/crunch/crunchy/gnarly/protest/complain
    - feel/walk/move/shuffle + pensioner/ancient/geriatric/granny
    - first steps + morning
    - loosen/limber up + morning/ages
    - need =oiling
    - $pain + head to toe/foot
    - $cannot kneel/crouch/squat/bend
    - =fingers/$joint + wont/not/cant bend/straighten/close
    - arthritic/=tendonitis/tendinitis/bursitis/rheumatism/rheumatic/sciatica/fasciitis/=aimss/crick
    - carpal tunnel
    - heel/tendon/achilles/ligament/limbs/buttock/neck/muscular + $pain/$stiff
    - $lack mobility/flexibility ! shoulder/$arm
    - $hands_or_feet + $pain + morning
    - =hands/=fingers + claws + wake/morning
    - wrist/thumb/knuckle + $pain
    - hurt ! $oneself/emotionally/=feelings !! people/friend/nobody/everybody/lonely/alone/comment/ghosted/ignored/sad ?
    - bone + $pain & $joint/muscle/arthritis/$stiff/$hands_or_feet/$flush !! $growth_factor
    - bone + $pain & tamoxifen/anastrozole/arimidex/letrozole/femara/exemestane/aromasin/=ai/=ais/aromatase/hormone/pill/tablet !! $growth_factor
    - bone and/or joint/muscle
    - joint/muscle and/or bone/joint/muscle
    - joint + $pain/$stiff + $hands_or_feet/shoulder/$leg/knee/hip
    - joint + $swollen/inflammation/inflamed/deformed/problem/issue/shooting/burning
    - knee/hip/elbow/wrist/ankle/neck/=hands/feet + =shoulders + $pain/$stiff
    - arthritis/arthritic/osteoarthritis/fibromyalgia/gout + $hands_or_feet/$joint/$pain/$stiff/$back/neck/rheumatoid/flare/worse
    - plantar fasciitis
    - tennis/golfers elbow
    - heel/bone spur
    - $joint/neck + crack/pop/crackle/grind/crunch ! skin/dry
    - knee/wrist/thumb/ankle brace/splint/support
    - weak =knees/=ankles/=wrists
    - $cannot/forever/ages + stand/get up + sit/sat/chair/seated !! $dizzy/$tired
    - $cannot + open/close/closing =hands/=fingers
    - $stiff/$pain + after/from sitting/resting
    - bone + $pain & lupron/zoladex/goserelin/prostap/faslodex/fulvestrant
    - feel/felt about/around/nearly/over 80/85/90/95/100 ! percent/degrees/times/$weight_unit
    - $hands_or_feet + $pain/$stiff + tamoxifen/anastrozole/arimidex/letrozole/femara/exemestane/aromasin/=ai/=ais !! $numb
    - gout/synovitis/tendinopathy/tendinosis/epicondylitis/polymyalgia/polyarthralgia/spondylosis/spondylitis/sacroiliac/lumbago
    - fibromyalgia/fibro/rheumatologist/rheumatology/rheumy/orthopaedic/orthopedic/cartilage/meniscus/tendon/ligament ?
    - chronic/constant/widespread/daily $pain + $joint/muscle/body/$back/arthritis/fibromyalgia
    - joint/muscle/knee/hip pain/ache/$stiff + $severe/bad/worse/constant/chronic/debilitating/every
    - $joint + $pain/$stiff + knee/hip + elbow/wrist/ankle/thumb/finger/neck
    - =knees/=hips/=elbows/=wrists/=thumbs + =shoulders/=hands/=fingers/=feet/=arms/neck !! $rash/$itchy/$numb/$swollen/skin/bruise/cramp/bite
    - =arms + ache/achy/hurt !! $operated_area/$lymph_nodes/$line/$swollen/lift/raise
    - knuckle/=knees + $swollen/inflamed/inflammation/knobbly
    - =knee/=knees/=hip/=hips/=thumbs + =bad/problem/trouble/issue/bother/shot/grief/dodgy ! $rash/$itchy/$growth_factor
    - $lack/weak/weaker/$cannot ... =grip/=gripping ! reality/life/get/getting/pen/cup
    - =grip strength
    - thumb/finger + trigger/catch/sticks ! cold/door/prick
    - $cannot/forever/ages ... get/rise ... chair/seat/car/bath !! $dizzy/$tired/$weak
    - $cannot/slow/while/ages ... get =moving/=going + morning/first/sit/stand !! $tired/energy/motivation
    - walk/stand/move after sitting/resting !! $dizzy
    - shuffle/waddle/=limping + walk/morning/around/steps
    - body/everything ... seize/stiffen up
    - $pain + when/to + walk/kneel/bend/stairs/squat/stand !! $body_part/$headache/$surgery/$numb/$urine
    - muscle + $tight/tension/=tense/strain !! $chest/$radiotherapy/$surgery/anxiety/anxious/knot/cramp/spasm
    - move/walk/shuffle/going ... 80/85/90/95/100/ninety/eighty + morning/sitting/chair/first
    - achilles/hamstring/tendon/hip + $tight/inflamed ! $arm/$armpit/jeans/pants
    - snap/crackle + pop + stand/move/walk/everything
    - $cannot + doorknob/jars/lids/=opener !! $numb
    - =thumbs/=knuckles/=kneeling ! up ?
    - letrozole/femara/anastrozole/arimidex/exemestane/aromasin/=ai/=ais + =hands/thumb/=knees/=feet/=hips !! $numb/$swollen/$rash/$itchy/nail/cramp/neuropathy ?
  sources:
    - 'Gland Surgery: Osteoporosis and musculoskeletal complications related to therapy of breast cancer. https://gs.amegroups.org/article/view/20675/html'
    - 'Irish Cancer Society: Dealing with menopausal symptoms. https://www.cancer.ie/cancer-information/breast-cancer/living-with/menopausal-symptoms'

- id: bone-loss
  sideEffect: Bone thinning
  therapyTags: [antihormonal, aftercare]
  profileSideEffect: osteoporosis
  linkedSideEffects: [osteoporosis]
  explanation: Oestrogen helps keep bones strong, so some hormone therapies and an early menopause can thin them. You cannot feel this happening. A bone density scan shows whether you need extra care.
  selfHelp:
    - Walk or climb stairs on most days.
    - Do strength and balance exercises that suit your bones.
    - Have calcium-rich food daily, such as yoghurt, tofu or fortified plant drinks.
  homeRemedies:
    - Mash tinned sardines, soft bones and all, on toast.
    - Add kale, almonds or sesame to meals.
    - Spend a little time outdoors each day, without burning.
  behaviour:
    - Clear things you could trip over, and light the stairs.
    - Bend your knees and keep your back long when lifting.
    - Keep alcohol low, and ask for help to stop if you smoke.
  callTeamIf:
    - You have pain after a small fall or knock.
    - You have lost height or become more stooped.
    - You are unsure when your bone scan is due.
  followUp:
    question: Do you have any new pain?
    answers:
      - label: 'No'
        redFlagTopicId: null
      - label: Yes, in my back
        redFlagTopicId: back-pain
      - label: Yes, after a fall
        redFlagTopicId: severe-pain
  keywords:
    - osteoporosis/osteopenia/dexa/dxa/dexascan/=bmd/=frax/densitometry
    - bone + thin/thinner/density/loss/lost/weak/weaker/weaken/brittle/strong/strength/health/fragile/protect/losing/breaking/deteriorate/damage ! $pain
    - fracture + risk/$afraid
    - =bones ?
    - t score
    - bone + crumbling/porous/honeycomb/softening/stronger/strengthen/calcium/mineral/leach/chalk !! $pain
    - skeleton ! $pain
    - $afraid + break/breaking + hip/bone/wrist
    - break/fracture + hip/bone/wrist + $prevention
    - build/rebuild/strengthen ... bone
    - bone mass
    - density + hip/spine/scan/low/lower/exercise
    - osteopenic/osteoporotic
    - lost/losing + height
    - weight bearing
    - look/looking after bones
    - femoral neck
    - z score
    - doing/does/effect/affect/=eating ... =bones ! $pain
    - no/not ... bone density
    - bone + degeneration/degenerate/builder/=building/depleted/depletion/demineralisation/demineralization/=healthy/turnover/resorption/=soft !! $pain/marrow
    - bone issue/problem/quality/protection/support/test
    - stress/compression/fragility/vertebral/hairline/insufficiency fracture
    - =fracture/=fractures/osteo/prolia/fosamax/alendronate/risedronate/actonel/boniva/=evenity/forteo/tymlos ?
    - osteoporosis/osteopenia + worse/diagnosed/risk/develop/prevent/reverse/severe/spine/hip/exercise/cause/prescribed/$afraid
    - shorter/shrunk/shrank/shrinking + inch/height/im ! $breast/hair/tumour/tumor/lump/breath/=period/=periods/cycle/temper/fuse ?
    - bone loss/density/thinning/health/strength
    - thin/weak/brittle/fragile bone
    - =thin/=thinning + spine/femur/hip/vertebrae
    - $afraid about/for =bones !! $pain/spread/=mets
  sources:
    - 'Breast Cancer Network Australia: Bone health and early breast cancer treatment. https://bcna.org.au/resource-hub/treatments/early-breast-cancer-treatment/bone-health-and-early-breast-cancer-treatment'
    - 'Gland Surgery: Osteoporosis and musculoskeletal complications related to therapy of breast cancer. https://gs.amegroups.org/article/view/20675/html'

- id: vaginal-dryness
  sideEffect: Vaginal dryness
  therapyTags: [antihormonal, aftercare]
  explanation: With less oestrogen, the vagina and vulva can become dry, itchy or sore, and sex may hurt. It is very common and can be treated. Your nurse will be used to talking about it.
  selfHelp:
    - Use a hormone-free vaginal moisturiser regularly.
    - Use plenty of lubricant for sex.
    - Wash the outside only, with plain water.
  homeRemedies:
    - Hold a cool, damp cloth against sore skin.
    - Wear cotton underwear, and none at night.
    - Rinse underwear well and leave out fabric softener.
  behaviour:
    - Go slowly with intimacy, and stop if it hurts.
    - Practise tightening and fully relaxing your pelvic floor.
    - Ask your team before using any product that contains hormones.
  callTeamIf:
    - You have any bleeding, including after sex.
    - There is a new or smelly discharge.
    - It stings when you pass urine.
  followUp:
    question: Have you noticed anything else?
    answers:
      - label: 'No'
        redFlagTopicId: null
      - label: Bleeding or spotting
        redFlagTopicId: vaginal-bleeding
      - label: Burning when I pass urine
        redFlagTopicId: infection-signs
  keywords:
    - $vagina ! $number/weight/bmi
    - $vagina + dry/dryness/$itchy/$pain/burning/=irritated
    - sex/intercourse/penetration/intimacy + $pain/dry/sandpaper/burn/unbearable/excruciating ! drive
    - lubricant/lube/atrophy/lubrication
    - $pain + make/making love
    - $pain + smear/tampon
    - sex/intercourse/penetration + razor/glass/knives/tear/impossible
    - dry/desert/sahara + downstairs/below/sex/intimate
    - $vagina + sandpaper/desert/sahara/raw/chafing/sting/$tight/papery
    - sex/intercourse/penetration/=relations + sting/stung/friction/chafe/uncomfortable/=comfortably/raw
    - cant/not/never/trouble/hard =get/=getting/stay =wet ! $wound/$line/hair
    - no/lack moisture/wetness + sex/intimate/below
    - lady garden
    - make/making love + sting/burn/dry
    - dry inside/internally ! nose/$mouth
    - dyspareunia/vaginismus/vaginitis/vulvodynia/vulvar/vulval/vulvovaginal/genitourinary/=gsm/=dilator/=dilators/replens/revaree/hyalo
    - feminine/intimate/personal dryness
    - private/genital/feminine area/region + dry/$itchy/$pain/burning
    - pelvic/internal/gyn/gyno/pap exam/examination/test + $pain/dry
    - speculum
    - dry & love/sex life
    - =dryness !! $body_part/blink ?
    - $vagina + moisturiser/moisturizer/lubricant/atrophy/atrophic
    - vagina/vaginal/vulva/genitals/genitalia/clitoris/clitoral/clit/vajayjay/vjj/perineum/introitus
    - crotch/genital/clitoris/perineum + dry/$itchy/$pain/burning/=irritated/raw
    - no/not/cant/$lack/$cannot ... lubrication/lubricate
    - =ky/astroglide/sliquid/uberlube/vagisil/sylk/luvena ?
    - =ky/lube/lubricant/moisturiser/moisturizer/oil + sex/intercourse
    - dry as ... bone/desert/sahara !! $mouth/$eye/$throat/skin/hair ?
    - $vagina + $hot/thin/shrink/tear/irritation/discharge/odour/odor/problem ! $number
    - mona lisa + laser/touch/treatment
    - dry + underwear/wiping/penetration/=sit/=sitting !! $mouth/$eye/skin/$blood/$stool/cough
  sources:
    - 'Breast Cancer Network Australia: Reduce menopause symptoms from treatment. https://bcna.org.au/resource-hub/side-effects/a-to-z-of-side-effects/menopausal-side-effects/reduce-menopause-symptoms-from-treatment'
    - 'Irish Cancer Society: Dealing with menopausal symptoms. https://www.cancer.ie/cancer-information/breast-cancer/living-with/menopausal-symptoms'

- id: low-libido
  sideEffect: Less interest in sex
  therapyTags: [antihormonal, aftercare]
  linkedSideEffects: [low_mood, fatigue]
  explanation: Hormone changes, tiredness, soreness and feeling different in your body can all quieten desire. There is no right amount to want. Interest often returns gently, with time and without pressure.
  selfHelp:
    - Tell your partner, if you have one, what feels good and what does not.
    - Enjoy touch that does not have to lead anywhere.
    - Get to know your body again in private, at your own pace.
  homeRemedies:
    - Swap a foot or shoulder massage.
    - Unwind first with a warm bath or music.
    - Keep lubricant and spare pillows to hand for comfort.
  behaviour:
    - Choose a time of day when you have some energy.
    - Make time together that has nothing to do with cancer.
    - Ask your nurse about a counsellor who works with intimacy.
  callTeamIf:
    - Sex is painful.
    - It is upsetting you or your relationship.
    - You have lost interest in most other things too.
  followUp:
    question: Is there any bleeding with sex?
    answers:
      - label: 'No'
        redFlagTopicId: null
      - label: 'Yes'
        redFlagTopicId: vaginal-bleeding
  keywords:
    - libido/intimacy/intimate/sex/sexual/orgasm/aroused/arousal
    - sex drive/life
    - no/not/lost/zero/never ... libido/sex/intimacy/intimate/desire ! eat/food/anything ! desire to do/go/get
    - never/not/rarely/seldom/hardly in the mood
    - not want ... touched/touch
    - off sex
    - no/not/lost ... interest/interested + sex/bedroom/husband/partner
    - mojo
    - my/our/no love life
    - make/making love
    - not fancy ... husband/partner/wife
    - bedroom + spark/dead/nothing
    - desire/urge/drive/spark/passion + gone/vanished/disappeared/lost/zero + husband/partner/wife/bed/bedroom/us ! eat/food
    - frisky/horny/randy/amorous/masturbate/masturbation/ejaculate/ejaculation/foreplay/lovemaking
    - turned on + not/never/cant
    - rather + sleep/read/tea + than + sex
    - sleep/sleeping/slept with ... husband/partner/wife + want/interest/desire
    - like roommates/housemates/flatmates
    - =impotence/erectile/erection
    - $lack desire/libido/arousal ! eat/food/live/anything ! desire to do/go/get
    - climax/anorgasmia/anorgasmic/asexual/sexless/frigid
    - no/cant/not/$lack/$cannot ... orgasm/climax/sexual/sexually
    - not/no/never ... close/closeness/action in bed/bedroom
    - $lack interest + bedroom/sex
    - desire/=drive + gone/vanished/disappeared/fading/faded/dwindled/waned/nonexistent/tanked/absent/flatlined ! eat/food/car/hard
    - not/never horny/frisky/randy/aroused
    - nothing/not turns me on
    - no spark/passion + sheets/bedroom/bed/us ! goal/motivation/motivate
    - not/never made/make love
    - cant get in the mood
    - no/zero urge ! eat/go/$toilet ?
    - that side of things
    - desire + back/low/died/dead/return ! eat/food
    - libido dead/died/dying
    - without sex
    - no/not/lost ... interest/interested + touched/physical/intimacy/romance
    - turn/turning/push/pushing husband/partner/wife/boyfriend down/away
    - feel/felt sexy ?
    - sexual desire/dysfunction/interest/appetite/function/problem
    - love life + fizzled/gone/suffered/dead/nonexistent/over/ruined/affected
    - intercourse/=impotent/=vibrator/celibate/celibacy ?
    - not/no/lost/never ... =attracted/=attraction to husband/partner/wife/boyfriend/girlfriend/him/anyone/men
    - not/no/never physically/romantically/sexually interested/attracted
    - cant have/enjoy sex/intercourse !! $pain/dry
    - lost/no/zero/low my =drive ! car/work/hard ?
    - no/lost mojo
    - were/basically/just/become =roommates
    - feel nothing + sex/bedroom/intimate/aroused
    - miss =wanting
    - =initiates/=initiate/=initiating + he/husband/partner/boyfriend/wife ! conversation/treatment
  sources:
    - 'Irish Cancer Society: Dealing with menopausal symptoms. https://www.cancer.ie/cancer-information/breast-cancer/living-with/menopausal-symptoms'
    - 'Macmillan Cancer Support: Sex life after breast cancer treatment. https://www.macmillan.org.uk/information-and-support/breast-cancer/coping/side-effects-and-symptoms/late-effects-of-breast-cancer-treatment/sex-life.html'

- id: weight-gain
  sideEffect: Weight gain
  therapyTags: [antihormonal, chemotherapy, aftercare]
  profileSideEffect: weight_gain
  linkedSideEffects: [weight_gain]
  explanation: Many people gain weight with breast cancer treatment. Hormone changes, steroids and tiredness all play a part, and it is not your fault. Steady habits serve you better than dieting during treatment.
  selfHelp:
    - Fill half your plate with vegetables.
    - Include beans, fish, eggs or yoghurt to stay full for longer.
    - Build up walking and light strength work.
  homeRemedies:
    - Start a meal with vegetable soup.
    - Keep washed fruit where you can see it.
    - Swap sweet drinks for water with mint or berries.
  behaviour:
    - Eat at regular times, sitting down.
    - Steer clear of fasting and crash diets.
    - Ask to see a dietitian if you would like a plan.
  callTeamIf:
    - Your weight jumps within a few days.
    - Your ankles or tummy swell.
    - Your weight is getting you down.
  followUp:
    question: How quickly has it come on?
    answers:
      - label: Over weeks or months
        redFlagTopicId: null
      - label: In a few days, or with swollen ankles
        redFlagTopicId: heart-symptoms
  keywords:
    - gain/gained/gaining + weight/kg/kilo/lb/lbs/pound/stone/weigh
    - put/putting/piling/piled/packing on + weight/kg/kilo/lb/lbs/pound/stone
    - weight/scales + up/creeping/climbing/increase/ballooned
    - cant/not lose/shift ... weight/pounds !! not to lose
    - getting/got/feel/so/belly fat/fatter/heavier/chubby
    - overweight
    - clothes/jeans/trousers/pants + $tight
    - clothes/jeans/trousers/pants/nothing ... fit
    - keep gaining
    - =weight !! not to lose ?
    - stone/pounds/kg/kilos/lbs heavier
    - up ... size/sizes + dress/clothes/jeans
    - up ... dress/clothes size
    - muffin top
    - spare tyre/tire
    - waist/middle/waistline/midsection/midriff + thick/thicker/bigger/expanding/spread/gone/disappeared/=rolls/fat/inches
    - heaviest
    - cant stop eating
    - always/constantly hungry
    - lose/shift + weight + how/want/trying/help
    - weight + wont/not shift/budge/come
    - pounds/kilos/lbs/kgs/weight/stone + creep/crept/pile/piling/piled/packing/going + on/up
    - waistband/skirt/belt/jeans/trousers/clothes + snug/digging/button/zip/fasten
    - wont/cant/not do/zip/button up + jeans/trousers/skirt/dress
    - podgy/pudgy/tubby/plump/flabby/flab/porky/chunky/pudge/menopot
    - =scales + more/higher/hate/rising
    - weight + middle/tummy/belly
    - $number kg/kilos/lbs/pounds/stone up/more
    - =ballooning/=ballooned/expanding + $cancer_drug/$steroid/weight/size ! $body_part
    - increased/huge/bigger/insatiable/ravenous appetite/hunger
    - ravenous/=cravings
    - $cannot/fail ... lose/losing/loose/loosing/shift/shed/drop ... weight/$weight_unit/ounce ! stop/afford/eat/swallow
    - extra/another $number/few/two/three $weight_unit
    - $number/two/three/a ... size/sizes bigger/larger/up
    - want/wanna/need/hope/help/trying/how/able/manage/tips/way ... =lose/=loose/shift/shed/=drop ... weight/$weight_unit ! not/much !! appetite/nausea
    - =fat/=fatness/obese/obesity/=gain/=gaining/=gained ! graft/necrosis/transfer ?
    - bmi/chubbier/fatter/plumper/metabolism ! $body_part
    - extra $weight_unit/weight
    - middle/waist + thicken/wider
    - pounds/kilos/lbs/scales + wont/not budge/shift/move/come
    - up/gained $number/two/three/four/a ... size/sizes
    - larger/bigger trousers/jeans/pants/clothes/size/uniform/scrubs
    - pile/piling/piled/=putting/=packed/=packing it on ?
    - slim/slimming/heavier/diet ! arm/period ?
    - menopause/meno/tamoxifen/letrozole/anastrozole/=ai/steroid/pot/jelly belly/tummy/weight/middle
    - lose/losing/loose/loosing ... weight + hard/harder/difficult/impossible/battle/diet/exercise/healthily !! appetite/nausea/without/eat/swallow
    - not lost/lose/dropped/shed ... ounce/=pound
    - no weight loss + diet/exercise/trying/despite
    - gain/gained/gaining + weight/$weight_unit + lose/lost/losing/diet/exercise
    - =up $number/a/few/couple/several/two/three/five/ten/twenty $weight_unit
    - add/added ... $weight_unit/weight ! list/recipe/cart/$food
    - put ... back on + weight/$weight_unit
    - weigh more/most ! $arm/$breast
    - weigh more/most + than/ever ! $arm/$breast
    - outgrown/outgrew + clothes/dress/jeans/pants/trousers/wardrobe
    - cant/not/wont ... fit in/into + clothes/dress/jeans/pants/trousers/wardrobe/anything
    - elastic/elasticated/stretchy waist/waistband/pants/trousers ?
    - weight watchers/management/control
    - slimming world/club
    - love handles
    - intermittent fasting
    - count/counting/cut/cutting calories
    - menopause/tamoxifen/steroid/chemo =pounds/kilos
    - $number $weight_unit + $cancer_drug !! lost/lose/losing/loss/down/dropped/lift/carry ?
    - calories + maintain/deficit/burn/restrict & $cancer_drug/=ai/weight
    - anyone ... =lose/=loose/shed ... weight/$weight_unit !! appetite/nausea/chemo/chemotherapy
    - =overeat/=overeating/=bingeing/=binging/munchies ! netflix/show/series/watch/drink
    - binge/comfort/stress/emotional/compulsive/over/constantly/always =eating/=eat
    - =eat/=eating too much
    - =eat/=eating/hungry/starving/snacking all the time
    - appetite/hunger + increased/insatiable/uncontrollable/enormous/curb/suppress ! $lack/how/help/ways/need
    - stop/curb/control/suppress/resist/fight ... urge/=wanting/desire to eat
    - =over weight
    - $number/few/more $weight_unit to =lose/=loose/shift/shed/go
    - must/gotta/should/like/goal/plan/want/need/trying/have ... =lose/=loose/shed/shift ... $weight_unit/weight ! not/afford !! appetite/nausea
    - get/take/keep ... weight/$weight_unit off ! mind/feet/shoulders
    - keep it off + weight/$weight_unit/lose/lost
    - weight loss + goal/plan/program/programme/journey/tips/advice/suggest/diet/success/plateau/exercise/realistic/group !! appetite/nausea/unexplained/unintentional
    - lose/losing/loose/loosing ... weight + luck/success/possible/struggle/trouble/plateau/goal/tips/tried/matter !! appetite/nausea/without/eat/swallow/stop
    - put/putting/packed on lot/alot/loads/few/tons/$number ! cream/layers/makeup/lotion/mg/days/weeks/months/different
    - gained/gaining $number
    - $number $weight_unit increase/gain
    - im/weigh ... $number $weight_unit !! lost/lose/losing/loss/down/dropped/only/appetite ?
    - like/size/beached ... whale/blimp/hippo/sumo
    - roly poly
    - i/im getting/gotten/got/keep ... =bigger/=heavy/wider/rounder ! $body_part/$headache/=period/=periods/$blood/lump ?
    - waist/waistline/midsection + increased/grown/growing/larger/wider/ballooned
    - belly/tummy/stomach/abdominal/visceral/body/back =fat
    - none/nothing/not/cant/wont/barely ... =fit/=fits/zip/button + clothes/jeans/pants/trousers/wardrobe/closet/skirts/dresses !! $numb/$hands_or_feet
    - step/stood/stand/get/got on =scale/=scales ?
    - keto/noom/myfitnesspal/=dieting ?
    - gain/gained/gaining + weight/$weight_unit + $number/fast/rapid/massive/huge/lot/steadily/hate/worse ! need/help/cant/trying
    - i/ive/im =ballooned/=ballooning
    - plus size ?
    - =stubborn/unwanted/excess $weight_unit/weight/fat
    - big as ... house/barn/whale
    - grown/grew/getting/developed a belly/gut/paunch ! $pain/bug/upset/cramp ?
    - $number/few/couple =lbs/=pounds/=kilos + since/year/month !! lost/lose/losing/loss/down/dropped/lift/carry/$money/pay ?
  sources:
    - 'American Cancer Society: Weight changes. https://cancer.org/treatment/survivorship-during-and-after-treatment/staying-active/nutrition/nutrition-during-treatment/weight-gain.html'
    - 'Breast Cancer Network Australia: Reduce menopause symptoms from treatment. https://bcna.org.au/resource-hub/side-effects/a-to-z-of-side-effects/menopausal-side-effects/reduce-menopause-symptoms-from-treatment'

- id: mood-swings
  sideEffect: Mood swings
  therapyTags: [antihormonal]
  linkedSideEffects: [low_mood, anxiety]
  explanation: Sudden hormone changes, poor sleep and everything you are carrying can make feelings swing fast. Being tearful or short-tempered does not mean you are coping badly.
  selfHelp:
    - Name the feeling to yourself before you act on it.
    - Step out of the room for a few slow breaths.
    - Eat regularly, as hunger shortens anyone’s fuse.
  homeRemedies:
    - Walk round the block.
    - Write it all down for five minutes, just for you.
    - Put on music that settles you.
  behaviour:
    - Tell the people close to you what is going on and what helps.
    - Keep regular times for sleep.
    - Track your mood for two weeks to show your team.
  callTeamIf:
    - The swings are straining your work or relationships.
    - You feel low on most days for two weeks.
    - They make you think of stopping treatment.
  followUp:
    question: At the worst moments, do you think of harming yourself?
    answers:
      - label: 'No'
        redFlagTopicId: null
      - label: Sometimes
        redFlagTopicId: suicidal-thoughts
      - label: Yes, and I might act on it
        redFlagTopicId: suicide-plan
  keywords:
    - mood swing
    - moody/=irritable/snappy/=snapping/ratty/grumpy/cranky/=rage/=rages/=angry/anger/tetchy/=irritability/=testy/ragey ! bladder/bowel/song/playlist/=red/$joint/skin
    - short/quick/bad/hot/no fuse/tempered/temper
    - lose/losing/lost temper
    - mood/emotion + all over
    - mood/emotion + up and down
    - mood + change
    - rollercoaster
    - roller coaster
    - =emotional ! support/health/challenge/pain/eating/toll/abuse/numb/flat
    - one minute + next + crying/tears/sobbing/furious/happy/laughing
    - shouting/yelling at
    - fly/flying off handle
    - bite/biting/bit ... head off
    - $lack/little/out patience
    - furious/=annoyed/snappish/stroppy/=pms/pmt/seething/livid/=fuming/=resentful/crabby/snippy/narky
    - lash/lashing out
    - jekyll
    - up and down + emotionally/feel ! $body_part/stairs
    - cry/crying + at/over nothing/adverts/anything/commercials
    - laughing/happy/fine + crying/sobbing/tears/raging/weepy/teary + then/next/minute/hour
    - horrible/nasty/mean to ... husband/family/kids/everyone/partner
    - snap/bark/scream/shout/yell/explode at/with/over ... husband/kids/family/everyone/anyone/partner/nothing/wife/people/son/daughter/children/boyfriend
    - mood/emotions + yoyo/yo/seesaw/flip/switch/haywire/erratic/unpredictable/wild/crazy/shift/whack/nuts
    - zero/0 to 60/100
    - hair =trigger
    - see/seeing red + temper/over/things
    - touchy/prickly/impatient + im/so/everyone/me/lately ! $body_part
    - everything/everyone annoys/irritates
    - blow/blew/blowing up at/over
    - =temper/tantrum/outburst/meltdown
    - sets/set/setting me off !! sweat/$flush/smell/nausea
    - personality change/swing/shift
    - grouchy/=aggression/=aggressiveness/hostility/hostile/argumentative/bitchy/impatience/enraged/irate/snarky/=combative/labile ! $body_part/app/pressure
    - emotional/mood + instability/unstable/outbursts
    - =highs and =lows
    - =ups and =downs
    - mood/=emotions/=feelings/temper + control/extreme/fluctuate/fluctuation/unstable/volatile/swing/everywhere
    - no/cant/not/lost/losing control ... mood/=emotions/temper/anger
    - laughing and crying
    - lose/losing/lost my rag/cool
    - volatile/temperamental
    - up + one minute + down
    - up and down ! stairs/$body_part/run/walk ?
    - =cross + always/time/so/feel/get
    - =irritated/=irritation !! $body_part/gullet/swallow/bladder/$rash/$itchy/shave/sex/cream/infection
    - easily/quickly irritated/annoyed/agitated/upset/angered/frustrated/aggravated/provoked/offended
    - irritated/annoyed/agitated/upset/=mad/frustrated/aggravated/=angry easily/quickly
    - im/feel/me/more/become =aggressive !! cancer/tumour/tumor/grade/symptom/$therapy/$surgery/approach
    - =hormonal ! therapy/treatment/drug/pill/tablet/medication/blocker/cancer/contraception
    - i/she snap/snapped
    - snap/snapped at
    - mood swing + $severe/bad/wild/major/tearful/teary/weepy/crying
    - bad/foul/sour/filthy/rotten/crazy/vile mood
    - =my fuse
    - on my ... =nerves/=nerve + everything/everyone/everybody/people/husband/kids
    - cry/crying/weepy/tears/tearful + drop of hat
    - cry/crying/weepy/tears/tearful + $sudden
    - weepy/tearful/teary/crying + snappy/=irritable/=angry/moody/cranky
    - wild/emotional/hormonal swings
    - overly/over sensitive + im/feel/me/everything ! $body_part
    - im/being/be/into/such/total/complete/raging bitch/witch/monster
    - =being =mean/nasty/horrible
    - short with people/everyone/husband/kids/family/partner
    - hate/hating everyone/everybody/world ?
    - =emotions ?
    - =raging/=frustrated/=mad/=hateful/bipolar/=irrational/=ranting/asshole ! $body_part/app/drive/drove/like ?
    - emotional wreck/mess/rollercoaster/basket
    - agitated/=mad/=angry/irritated/annoyed/upset/snap/freak/flip/overreact/furious + little/small/smallest/littlest/tiniest/slightest/stupid/silly/dumb/trivial thing
    - =pissed/ticked off
    - get/being/so/always =mad ! driving/going
    - lose/losing/lost my shit
    - fight/argue/argument/arguing with everyone/everybody/people
    - pick/picking =fights/=arguments
    - go/went/going off on someone/people/everyone/husband/kids
    - no/zero/low/less tolerance for people/anyone/anything/nonsense/noise/kids
    - mood issues/problems/disturbance
    - im/feel all over the place ?
    - =one minute/moment/second + next + fine/happy/strong/ok/okay/calm/laughing !! $hot/$cold/$pain/$dizzy/=boiling/sweat
    - scream/screamed at
    - fuse + short/shorter
    - im/i/been =raging
    - =lost/=lose it on/at/with husband/wife/partner/kids/family/everyone/someone/people
    - could/want ... strangle/throttle husband/everyone/everybody/someone/people
    - make/makes me want to scream ?
    - blood =boil/=boils
    - cry/sob/bawl/tears/weep + commercials/adverts/=ad/=ads
    - random/randomly + cry/weepy/tearful/sobbing
  sources:
    - 'Irish Cancer Society: Dealing with menopausal symptoms. https://www.cancer.ie/cancer-information/breast-cancer/living-with/menopausal-symptoms'
    - 'Canadian Cancer Society: Emotions and cancer. https://www.cancer.ca/en/cancer-information/cancer-journey/recently-diagnosed/emotions-and-cancer/?region=bc'

- id: muscle-cramps
  sideEffect: Muscle cramps
  therapyTags: [antihormonal]
  linkedSideEffects: [joint_pain]
  explanation: Cramps in the legs and feet are common with hormone therapy, often at night. A cramp lets go within minutes. Pain that stays in one calf could be a clot and needs a call.
  selfHelp:
    - Straighten your leg and pull your toes towards you.
    - Stand and walk a few steps, holding on to something.
    - Drink regularly through the day.
  homeRemedies:
    - Have a warm bath before bed.
    - Loosen the bedclothes over your feet.
    - Wear warm socks at night.
  behaviour:
    - Stretch your calves each evening.
    - Avoid sitting for long with crossed legs.
    - Do not rub a calf that is swollen or warm.
  callTeamIf:
    - Cramps often wake you.
    - You have also had sickness or diarrhoea.
    - You are on a bone-strengthening treatment, or have twitching or tingling around your mouth.
    - One leg is swollen, red or warm.
  followUp:
    question: Does the pain go once the cramp lets go?
    answers:
      - label: 'Yes'
        redFlagTopicId: null
      - label: No, or one leg is swollen or warm
        redFlagTopicId: swollen-limb
  keywords:
    - cramp/cramping/crampy/spasm/=rls
    - cramp/crampy/spasm/knot + $leg/$hands_or_feet/muscle/night
    - charley/charlie horse
    - $leg/muscle + seize/seizing/twitching
    - toes/foot/calf + curl/lock/locking/knots/seize
    - restless legs
    - $leg/$hands_or_feet/muscle + clench/clenches/knotting/=claw/=clawing/contract/bunch
    - calf/foot/toes + locks/seizes/knots + night/bed
    - twitch/fasciculation ! $eye
    - muscle + twitch/twitchy/jump
    - foot/toes/calf =locks/=seizes up
    - $leg/foot/feet/toes + seize/seizing + $night/minute/seconds/swim !! $joint/morning
    - calf/calves + grab/grip/=knots/=balls
    - cramp/spasm + $leg + $hands_or_feet
    - $leg/limbs + =jumping/jumpy/=jerks
    - muscle jerk/contraction/knot
    - $hands_or_feet/calf =draw/=draws/=drawing/curl up
    - cramp/spasm + $leg/$hands_or_feet/muscle + $severe/=painful/bad/$night/wake/woke/seize
    - arch/arches/hamstring + seize/cramp/spasm/knot
  sources:
    - 'Cancer Research UK: Side effects of tamoxifen. https://www.cancerresearchuk.org/about-cancer/cancer-in-general/treatment/cancer-drugs/drugs/tamoxifen/side-effects'
    - 'IBIS trials: Tamoxifen. https://www.ibis-trials.org/thetrials/trialtreatments/tamoxifen'

- id: bladder-symptoms
  sideEffect: Bladder changes
  therapyTags: [antihormonal, aftercare]
  explanation: Lower oestrogen and some chemotherapy can make the bladder more sensitive. You may need to go more often or leak a little when you laugh or sneeze. Burning can mean an infection.
  selfHelp:
    - Squeeze and release your pelvic floor a few times a day.
    - Keep drinking, as strong urine irritates the bladder.
    - Give yourself time to empty fully.
  homeRemedies:
    - Swap coffee and cola for water or rooibos tea.
    - Use pads made for leaks, and change them often.
    - Eat oats and fruit, since constipation presses on the bladder.
  behaviour:
    - Have most of your drinks before the evening.
    - Wipe from front to back.
    - Ask about a pelvic health physiotherapist.
  callTeamIf:
    - It burns, or your urine is cloudy or smelly.
    - You see blood.
    - Leaks are getting worse. If you suddenly cannot hold or pass urine, call the emergency services.
  followUp:
    question: Which is closest?
    answers:
      - label: Going often, or small leaks
        redFlagTopicId: null
      - label: Burning, or cloudy urine
        redFlagTopicId: infection-signs
      - label: Blood in my urine
        redFlagTopicId: bleeding
      - label: I have lost control, or cannot go
        redFlagTopicId: spinal-cord-signs
  keywords:
    - bladder/incontinence/urinary ! gall/cancer
    - $urine ! test/sample
    - $urine + often/frequent/leak/urgency/lot/night/keep/need/more
    - leak/leaking/wet/dribble + sneeze/laugh/cough/jump
    - pelvic floor
    - $toilet + night/nighttime/often/frequently/lots/hourly/urge/=trips !! $stool/$diarrhoea/$constipated
    - $toilet + urgency/bursting/desperate
    - waterworks
    - pads + leak
    - dribbling/leaks ! roof/tap/pipe/$wound/$line ?
    - weak/leaky/overactive/sensitive/irritable/irritated bladder
    - always/keep/constantly + need/needing + $toilet ! $stool/$diarrhoea
    - tena/poise/incontinence/bladder pads/liners/underwear/pants
    - key in the door
    - cant hold on + $toilet
    - $urine + drops/dribble/escapes + laugh/sneeze/cough/jump
    - nocturia/polyuria
    - stress/urge incontinence
    - cant hold on + door/time/long
    - bladder + wake/night/empty/full
    - =leaky/=accidents ! roof/tap/pipe/$eye/car/road/traffic ?
    - cant hold it ?
    - kegel/kegels/urologist/urogynecologist/=oab/urethra
    - =urgency ! $stool/$diarrhoea/$treatment/$surgery ?
    - have/need/urge to $urine
    - have/need to =go + lot/often/constantly/frequently !! $stool/$diarrhoea/hospital/clinic/work ?
    - $toilet every ... hour/minutes !! $stool/$diarrhoea/$constipated/$vomit
    - bedwetting/enuresis/tenesmus ! $stool/rectal
    - empty/emptying ... bladder + feel/cant/not/fully/need
    - i =leak/=leaked !! $wound/$line/$breast/$blood/$stool
    - cross/crossing legs + sneeze/laugh/cough
  sources:
    - 'Canadian Cancer Society: Bladder problems. https://www.cancer.ca/en/cancer-information/diagnosis-and-treatment/managing-side-effects/bladder-problems/?region=ns'
    - 'The Christie NHS Foundation Trust: Infection and fever advice. https://www.christie.nhs.uk/patients-and-visitors/services/acute-oncology/infection-and-fever-advice'

- id: period-changes
  sideEffect: Changes to periods
  therapyTags: [antihormonal, chemotherapy]
  linkedSideEffects: [hot_flushes]
  explanation: Treatment can make periods lighter, irregular or stop. They may return, more often in younger people, or the menopause may come early. You can still become pregnant without periods.
  selfHelp:
    - Note the dates of any bleeding.
    - Carry a pad, in case one comes unexpectedly.
    - Use contraception without hormones, such as condoms.
  homeRemedies:
    - Ease cramps with a warm, wrapped bottle.
    - Go for a gentle walk or stretch.
    - Wear layers if flushes have started too.
  behaviour:
    - Ask your team what to expect at your age.
    - Raise any hopes of pregnancy early.
    - Give yourself room for whatever you feel about it.
  callTeamIf:
    - You bleed after your periods had stopped.
    - Bleeding is heavy or comes between periods.
    - You think you could be pregnant.
  followUp:
    question: Is there any unexpected bleeding?
    answers:
      - label: 'No'
        redFlagTopicId: null
      - label: Yes, some
        redFlagTopicId: vaginal-bleeding
      - label: Yes, soaking a pad every hour
        redFlagTopicId: heavy-bleeding
  keywords:
    - =period/=periods ! wait/grace/notice/low/rough/recovery/trial/extended/long/short/brief/adjustment/prolonged ! =period/=periods =of/=where
    - no/not/without/never ... =period/=periods
    - =period/=periods + stopped/irregular/missed/late/lighter/back/gone/skip/early/regular/return/weird/erratic/shorter/delayed/absent ! =period/=periods =of
    - cycle + irregular/stopped/monthly/regular/=late/whack/messed ! chemo/$cancer_drug/sleep/$headache/vicious/treatment
    - menopause
    - time of the month
    - =cycle/=cycles + not ... back/returned
    - aunt flo
    - not come on + months/since
    - =cycle/=cycles + erratic/haywire/unpredictable/skipped/vanished/disappeared
    - =period/=periods/=monthlies + all over the place
    - no/not ... time of the month
    - no/not ... =monthlies/menstruation/menstruated/menses
    - =cycle/=cycles all over
    - no/not bleed/bled + months
    - this/into/through/started =the =change
    - my =monthly ! $headache/$treatment/bill/payment/budget/appointment/blood/check/labs/visit
    - =monthly + vanished/stopped/gone/late/missed
    - cycle + longer/shorter/length/awol ! chemo/sleep/treatment/each/every/last/this
    - chemopause
    - no/not =cycle + since/months/year
    - lighter/scanty/scantier/=light flow ! traffic
    - =flow/=cycles + lighter/scanty/scantier/irregular
    - no/not ... aunt flo
    - perimenopause/perimenopausal ?
    - menstrual/menstruation/menses/amenorrhoea/amenorrhea/oligomenorrhea/dysmenorrhea/dysmenorrhoea/=monthlies
    - =my/=her/=last/=first/=next =period/=periods
    - menstrual/=period/=monthly cycle/flow/cramp/pain/change
    - =my =cycle/=cycles !! chemo/chemotherapy/infusion/treatment/sleep/bike/ibrance/kisqali/xeloda ?
    - $number/few/couple/two/three/ten/a day/week/month =late !! bill/payment/rent/delivery/package/order/appointment/dose/injection/results
    - no/not/without ... =spotting + months/year
    - early/premature/induced/forced/medical/chemical/surgical/instant/sudden/into/permanent menopause
    - is/am this/it/i ... menopause
    - meno/peri/postmenopause ?
    - not/no bought/needed/used/need ... tampon
    - =skip/=skipping/=skipped ... =months !! $medicine/payment/rent
  sources:
    - 'Cancer Research UK: Women’s fertility and chemotherapy. https://about-cancer.cancerresearchuk.org/about-cancer/treatment/chemotherapy/fertility/women'
    - 'Cancer Research UK: Side effects of tamoxifen. https://www.cancerresearchuk.org/about-cancer/cancer-in-general/treatment/cancer-drugs/drugs/tamoxifen/side-effects'

- id: fertility
  sideEffect: Fertility
  linkedSideEffects: [anxiety]
  explanation: Chemotherapy can affect fertility for a while or for good, and hormone therapy means waiting before a pregnancy. Your age and treatment make a big difference, so your own team’s advice matters most.
  selfHelp:
    - Ask to see a fertility specialist, before treatment if you can.
    - Write your questions down beforehand.
    - Bring someone along to listen with you.
  homeRemedies:
    - Put your hopes and worries on paper.
    - Set aside a quiet time to talk with someone close.
    - Plan something kind for days when baby news is hard.
  behaviour:
    - Use contraception without hormones during treatment.
    - Talk to your team before trying for a baby.
    - Ask about fertility counselling.
  callTeamIf:
    - You think you could be pregnant.
    - Treatment starts soon and nobody has discussed fertility.
    - Grief about it is hard to carry.
  followUp:
    question: How are you coping with this?
    answers:
      - label: It is on my mind, but I am managing
        redFlagTopicId: null
      - label: I feel life is not worth living
        redFlagTopicId: suicidal-thoughts
  keywords:
    - fertility/infertile/infertility/fertile/=conceive/=conceiving/ivf/embryo/oncofertility/childbearing/ovulate/oocyte/=iui/=icsi/=ttc/reproductive
    - can/could/able/want/still/never/cant ... have/having baby/babies/children/kids/child
    - want/try/trying/another ... baby
    - want children/kids
    - egg + freeze/freezing/frozen/harvest
    - start a family
    - become/be a mum/mom/mother/parent ! bad/terrible/awful/horrible
    - amh/surrogacy/surrogate/childless/motherhood
    - chance/chances/hope/dream + baby/children/kids/child + having/have/own/of
    - =eggs + damage/left/chemo/my ! eat/boil/cook/scrambled/raw ! shopping/buy/list
    - sibling/brother/sister for ... son/daughter
    - =eggs + frozen/freeze/banked/stored
    - having/have kids/children/babies + stop/affect/future/later/after/chance/prevent
    - want/have/plan ... family + later/future/someday/own/after
    - sperm/fatherhood
    - biological clock
    - not/never have kids/children/baby
    - want/wanted/hoped ... second/third/another child/baby
    - sterile/barren ! dressing/water/gauze
    - baby/children + possible/someday/future
    - carry a child/baby
    - not started a family
    - kids/children/baby + might/may/will not/never have
    - no/means/without babies/children/kids + $therapy/$afraid + means
    - pregnant/pregnancy ! weigh/look/like/than/symptoms
    - ovary/ovaries/ovarian ?
    - ovary/ovaries/ovarian + reserve/protect/damage/function/failure/recover/preserve/freeze/tissue/work/wake
    - not pregnant + still/yet/trying
    - egg/eggs + retrieval/collection/donor/donation/preservation/quality/count/reserve
    - follicles !! hair/scalp/skin
    - had/have/having baby/babies/children/kids/child after
    - baby/babies after $therapy/cancer/$cancer_drug
    - able/likelihood/odds ... have/having baby/babies/children/kids/child
    - not be able to have baby/babies/children/kids/child
    - having babies/kids & never/cant
    - get/getting/fall/become/becoming pregnant
    - cant/trouble/difficulty/chance/trying/want/plan/hope/safe/able ... pregnant/conceive
    - fertility specialist/clinic/doctor/preservation/treatment/options/issues/problems/test
    - try/trying for ... baby/child/kid
    - plan/think/hope/consider/dream ... =having/=have ... baby/babies/children/kids/child ! tell/told/home/over/round/visit
    - want/give/have ... sibling & son/daughter/child/toddler
    - family planning
    - chance at/of/for ... baby/child/children/kids/motherhood
    - too old/late for baby/babies/children/kids
    - baby shower/announcement ?
    - not freeze/bank/save eggs/embryos
  sources:
    - 'Macmillan Cancer Support: Fertility in women. https://www.macmillan.org.uk/cancer-information-and-support/impacts-of-cancer/fertility-in-women'
    - 'Cancer Research UK: Women’s fertility and chemotherapy. https://about-cancer.cancerresearchuk.org/about-cancer/treatment/chemotherapy/fertility/women'
