- id: lymphoedema
  sideEffect: Lymphoedema
  therapyTags: [surgery_recovery, radiotherapy, aftercare]
  profileSideEffect: lymphoedema
  linkedSideEffects: [lymphoedema]
  explanation: When lymph nodes are removed or treated, fluid can gather in the arm, hand or chest, even years later. It may start as heaviness or a tight ring. It responds best to early care, so have any new swelling checked.
  selfHelp:
    - Keep using the arm, and build up activity gradually.
    - Wear your compression garment as you were shown, if you have one.
    - Clean and cover cuts and bites promptly.
  homeRemedies:
    - Rest the arm on pillows when you sit.
    - Moisturise it every day.
    - Slowly open and close your hand while breathing deeply.
  behaviour:
    - Wear gloves for gardening, and avoid sunburn.
    - Avoid saunas, very hot baths and tight straps.
    - Ask for a referral to a lymphoedema specialist.
  callTeamIf:
    - The swelling is new or increasing.
    - The skin is red, hot or painful.
    - Your garment no longer fits.
  followUp:
    question: How is the arm today?
    answers:
      - label: Heavy or puffy, much as before
        redFlagTopicId: null
      - label: Newly swollen or painful
        redFlagTopicId: swollen-limb
      - label: Red or hot
        redFlagTopicId: wound-or-line-infection
  keywords:
    - lymphoedema/lymphedema
    - $arm/=hand + heavy/heaviness/heavier/puffy/fuller/bigger/fat
    - $arm/=hand/wrist + $swollen
    - $arm/$hands_or_feet + $swollen/puffy/$tight & $lymph_nodes/$surgery !! string/cord/band/rope
    - compression sleeve/garment/glove/wrap/pump/bandage
    - sleeve/watch/bracelet/=ring + $tight ! both
    - =rings + $tight + side/$surgery/$lymph_nodes
    - lymph/lymphatic drainage/fluid/massage/oedema/edema/therapist/therapy/pump/swelling
    - =arm/$lymph_nodes ! positive/negative/$rash/skin/cancer/spread ?
    - =one =hand/$arm + puffy/heavy/$tight/fuller
    - =fingers + sausages + side/$surgery/$lymph_nodes
    - $arm + fluid/full/$tight ! string/cord/band/rope
    - $arm/=hand/wrist/=fingers + thicker/chunky/podgy/fatter/snug/indent/dent + side/$lymph_nodes/$surgery
    - sleeve/cuff/watch/watchstrap/bracelet/bangle + snug/digs/digging/mark/dent/tighter
    - flying/flight + sleeve/$arm/$lymph_nodes
    - gauntlet/lymphie/lympho/mld/flexitouch/lymphedivas/bioimpedance/sozo/=decongestive
    - =sleeve ?
    - at risk $arm
    - lymphoedema/lymphedema + $swollen/help/worse/flare/risk/prevent/$arm/therapist/problem ! $breast
    - my/have/mild/with/for/of =le
    - =le + $arm/=hand/=fingers/flare/therapist/risk/sleeve
    - l dex
    - =compression/=wrapping/=bandaging + wear/night/pump/massage/$arm !! $breast/bra/sock/stocking/gift/present
    - nodes removed/out/taken + safe/avoid/sauna/tub/fly/lift/limits/precautions
    - blood pressure/draw + side/$arm + $lymph_nodes/$surgery
    - needle/injection/cuff/cannula + side/$arm + $lymph_nodes
    - manual drainage
  sources:
    - 'Breast Cancer Now: Lymphoedema. https://breastcancernow.org/about-breast-cancer/treatment/lymphoedema/'

- id: seroma
  sideEffect: Seroma (a pocket of fluid)
  therapyTags: [surgery_recovery]
  explanation: A seroma is a pocket of clear fluid under the wound or in the armpit. It can feel like a small water balloon. The body usually absorbs it over some weeks, and your nurse can drain it if it is tight.
  selfHelp:
    - Wear a soft, supportive bra or top.
    - Keep the wound clean and dry.
    - Leave the swelling alone, without pressing or squeezing.
  homeRemedies:
    - Tuck a small cushion under your arm.
    - Sleep slightly propped up.
    - Pad the seat belt with a folded towel.
  behaviour:
    - Look at the area once a day in good light.
    - Keep that elbow below shoulder height, and avoid lifting, pushing and pulling.
    - Ask your team which arm exercises to do until it settles.
  callTeamIf:
    - The swelling is new, growing or tight.
    - It limits how you move your arm.
    - The skin is red or hot, or fluid leaks.
  followUp:
    question: How does the area look?
    answers:
      - label: Soft, with normal skin
        redFlagTopicId: null
      - label: Red, hot or leaking
        redFlagTopicId: wound-or-line-infection
      - label: The wound has opened
        redFlagTopicId: open-wound
  keywords:
    - seroma
    - fluid/liquid + $armpit/scar/$wound/$breast/$surgery/$chest/pocket
    - fluid build/building/collecting up
    - slosh/sloshing/sloshy/squishy/squelchy
    - water balloon/bed/bag
    - $armpit + $swollen/ball/egg
    - $armpit/scar/$wound/$breast + waterbed/jiggly/wobbles/ripples/swishing/gurgles/glugs/pouch/sac
    - soft + $swollen/bulge/pocket/pouch + $armpit/scar/$wound/$surgery
    - fluid + drained/aspirated/collected/collection
    - hot water bottle + $armpit/scar + like
    - fluid + collecting/pooling/gathering/building/back + =drain/$surgery
    - bag/pocket/pouch/cushion/pool/sac/collection of $fluid
    - $fluid/puddle + under ... scar/skin/incision/$wound
    - $fluid + moving/swishing/reabsorb/refill/refilled ! drink/$belly/retaining/retention/massage
    - squidgy/swishing/aspirated/aspiration/waterbed
    - fluid/liquid + $operated_area
    - =fluid ! drink/brake/steering/wiper/transmission ?
    - syringe/syringed/squelching/aspirate + fluid/$operated_area
    - wave/ripple/wobble + $operated_area
    - soft pocket/pouch/bulge
    - seroma + recurrent/back/drain/refill/again/$pain/$operated_area
    - gurgle/gurgling/splash/splashing + $operated_area/cavity
    - drew/drained/pulled/took/removed ... $number cc/ccs/ml/mls ! $medicine/blood
    - need/had/get it =drained/=draining/aspirating + again/twice/needle/nurse/surgeon
    - =drained/drawn/drew/aspirated + fill/refill + again/back/keeps
  sources:
    - 'Breast Cancer Now: Side effects of surgery. https://breastcancernow.org/about-breast-cancer/are-you-having-breast-cancer-treatment/surgery/what-are-the-side-effects-of-surgery'
    - 'Breast Cancer Aotearoa Coalition: Surgery side-effects. https://www.breastcancer.org.nz/aboutBC/Treatment/Surgery/Side-effects'

- id: cording
  sideEffect: Cording
  therapyTags: [surgery_recovery]
  linkedSideEffects: [stiff_shoulder]
  explanation: After armpit surgery, tight bands can form under the skin and run down the inner arm. They pull when you reach. Cording usually eases with stretching and physiotherapy.
  selfHelp:
    - Do the stretches you were given, little and often.
    - Stretch to a gentle pull, short of pain.
    - Keep using the arm for light tasks.
  homeRemedies:
    - Stretch after a warm shower.
    - Rest your arm on a pillow with the elbow long.
    - Stroke plain moisturiser lightly along the arm, once the wound has healed.
  behaviour:
    - Ask to see a physiotherapist.
    - Avoid sudden reaching and heavy lifting.
    - Note each week how far you can reach.
  callTeamIf:
    - Your reach is getting shorter.
    - The arm or hand swells.
    - You cannot lie in position for radiotherapy.
  followUp:
    question: Is the arm swollen or red?
    answers:
      - label: No, just tight
        redFlagTopicId: null
      - label: Swollen
        redFlagTopicId: swollen-limb
      - label: Red or hot
        redFlagTopicId: wound-or-line-infection
  keywords:
    - cording/=cord/=cords
    - axillary web/webbing
    - string/rope/band/wire/cord/tendon + $arm/$armpit/elbow/=pit ! barbed
    - $tight/guitar string/rope/band/cord
    - pulling + $armpit/$arm/elbow
    - $armpit + $tight/ridge/pulls
    - $pain/pull/$tight + straighten/stretch/extend + $arm/elbow !! knee/hip
    - $arm/$armpit/elbow/wrist + strand/sinew/bowstring/elastic/cable/thread/twine/web/webbing/banjo/ropey/stringy
    - line/ridge + $armpit + elbow/down/$tight
    - string/rope/band/wire/cord/thread/strand/cable/=line + $tight/pull/running/under/down + $arm/$armpit/elbow/wrist
    - ropey/stringy/twang/string/strand/rope + under skin
    - ropey/stringy/twang/string/strand + $lymph_nodes
    - pull/tug/twang + down/along/inside + $arm/wrist/elbow
    - violin/piano/banjo/bow string/wire
    - =cording/=cords + $pain/$tight/stretch/straighten/snap/pop/massage/$surgery/$lymph_nodes
    - =cording/=cords + $pain/$tight + $surgery/$lymph_nodes
    - =aws & $arm/$armpit/$surgery/$radiotherapy/stretch
    - fishing line/wire + $arm/$armpit/skin
    - web syndrome
  sources:
    - 'Breast Cancer Aotearoa Coalition: Surgery side-effects. https://www.breastcancer.org.nz/aboutBC/Treatment/Surgery/Side-effects'

- id: stiff-shoulder
  sideEffect: Stiff shoulder
  therapyTags: [surgery_recovery, radiotherapy]
  profileSideEffect: stiff_shoulder
  linkedSideEffects: [stiff_shoulder]
  explanation: Surgery and radiotherapy can tighten the chest and armpit, and guarding the arm adds to it. Gentle daily movement usually brings most of your reach back. Your surgeon’s limits come first.
  selfHelp:
    - Roll and shrug your shoulders a few times a day.
    - Follow the exercise sheet from your hospital.
    - Keep your elbow below shoulder height in the first week, while a drain is in, and after a reconstruction until you are cleared.
  homeRemedies:
    - Loosen up under a warm shower, once you may get the wound wet.
    - Support the arm on a pillow at night.
    - Breathe slowly into your lower ribs as you stretch.
  behaviour:
    - Put the stiff arm into sleeves first.
    - Keep everyday things within easy reach.
    - Carry on stretching during and after radiotherapy.
  callTeamIf:
    - Movement is not improving after a few weeks.
    - Pain gets worse with the exercises.
    - Fluid builds up near the wound.
  followUp:
    question: Is there anything besides stiffness?
    answers:
      - label: 'No'
        redFlagTopicId: null
      - label: The arm is swollen or warm
        redFlagTopicId: swollen-limb
      - label: The arm suddenly went weak
        redFlagTopicId: stroke-signs
  keywords:
    - shoulder + $stiff/stiffen/$pain/$tight/frozen/stuck/movement/mobility/move/locked
    - $cannot/wont/not lift/raise/move/straighten ... $arm
    - $cannot reach ! team/nurse/doctor/anyone/orgasm/climax/goal
    - $arm + $stiff
    - $arm + above/over head
    - $arm wont/not go up
    - range of motion/movement
    - $cannot ... bra/shelf ! tell/feel/find/wear
    - shoulder !! looking over ?
    - $cannot ... brush/wash/comb hair
    - $cannot ... coat/jumper/sweater/jacket/shirt/top on/off ! on top
    - $arm + behind back
    - $arm + reach/mobility/movement
    - $cannot ... get $arm up
    - $cannot + hang/peg ... washing
    - $cannot + cupboard/cupboards/seatbelt/overhead ! remember
    - $arm + only + goes/lifts/raises/halfway
    - shoulder + seized/rusty/restricted/limited/range/rigid/impingement
    - $cannot + $arm + coat/jacket/cardigan/jumper/shirt/dressed
    - shoulder + wont/cant/not + loosen/move/go/lift/rotate/turn/reach/stretch/open
    - shoulder + loosen/stretch/flexibility/exercise
    - $arm + wont/not go/reach/lift + up/high/far
    - reach/reaching + overhead/restricted/limited/shelf/behind
    - shoulder/$arm + brush/wash/dry/comb/do hair
    - shoulder height/level
    - $cannot + top/jumper/sweater/shirt/=hand + over/behind/above head
    - $cannot + zip/bra/hook + back/behind
    - $cannot ... =hand/$arm ... back of head
    - =capsulitis
    - rotator/rotor cuff
    - =rom + full/back/limited/lost/poor/$arm/shoulder/$surgery
    - wall climb/crawl/walk
    - =my =reach ! within/beyond/out
    - $arm overhead/sideways
    - $cannot lift/raise elbow
    - rex arms
    - $stiff/frozen shoulder + $pain
    - $cannot put/putting/take/taking/get/getting on/off coat/jumper/sweater/jacket/shirt/top/bra
    - $pain + lift/raise/raising ... $arm
    - only lift/raise + $arm/halfway/waist/shoulder/high/far
    - frozen $arm
    - $arm exercises/stretches
    - $cannot/never/wont get $arm high/back/overhead/over/above/into/behind
    - $pain/$tight + =reach/=reaching + up/top/high/behind/back/cupboard/shelf !! string/cord/band/rope/pull
    - limited/restricted/reduced abduction/flexion/rotation/reach
  sources:
    - 'Breast Cancer Now: Side effects of surgery. https://breastcancernow.org/about-breast-cancer/are-you-having-breast-cancer-treatment/surgery/what-are-the-side-effects-of-surgery'

- id: scars
  sideEffect: Scars
  therapyTags: [surgery_recovery, aftercare]
  linkedSideEffects: [stiff_shoulder]
  explanation: New scars are often raised, firm and itchy. They soften and fade over a year or two. Getting used to how they look and feel can take time as well.
  selfHelp:
    - Once it has fully healed and your team agrees, massage the scar in small circles.
    - Keep up your stretches, so it moves freely.
    - Let scabs come away by themselves.
  homeRemedies:
    - Rub in a plain, unperfumed moisturiser.
    - Press a cool cloth on an itch.
    - Wear soft, seamless fabric over it.
  behaviour:
    - Keep the scar out of the sun.
    - Get to know how it feels, so you would notice a change.
    - Look at it when you are ready, with someone beside you if that helps.
  callTeamIf:
    - The scar keeps thickening or limits movement.
    - You find a new lump in or near it.
    - It becomes hot, red or wet.
  followUp:
    question: How is the scar now?
    answers:
      - label: Closed, but tight or itchy
        redFlagTopicId: null
      - label: Hot, red or oozing
        redFlagTopicId: wound-or-line-infection
      - label: It has opened
        redFlagTopicId: open-wound
      - label: There is a new lump
        redFlagTopicId: new-lump
  keywords:
    - scar/scarring/keloid
    - scar + $itchy/$tight/raised/thick/lumpy/massage/red/hard/fade/heal/tissue/care/bumpy/ugly/cream/ridge/irritated/rub/sun/remove/$stiff
    - $wound + $itchy/healing/$tight
    - =scar + pulling/puckered/ropey/dark
    - healed/mastectomy/surgery/incision/operation/op line/mark/seam + thick/raised/ridge/ropey/lumpy/bumpy/$itchy/fade/dark/$tight/hard
    - $wound + healed + thick/raised/ridge/ropey/bumpy/fade/massage
    - silicone + gel/strip/sheet/tape
    - bio oil
    - hypertrophic
    - $wound + raised/ropey/fade/massage/moisturise
    - =line/=mark/=marks + fade/flatten/soften ! nail/$radiotherapy
    - $wound + puckered/puckering/ridged/lumpy/bumpy/thick/ugly
    - dog ear/ears
    - healed + cut/incision + thick/shiny/raised/flatten
    - scar tissue + $tight/firm/hard/soften/massage/ridge
    - =adhesions ?
    - keloid/hypertrophic scar
    - rid/reduce/minimise/minimize/lighten/flatten/tattoo/cover + =scar/=scars/=scarring
  sources:
    - 'Breast Cancer Now: Caring for scars after breast cancer surgery. https://breastcancernow.org/about-us/blogs/caring-for-scars-after-breast-cancer-surgery/'
    - 'Leeds Teaching Hospitals NHS Trust: Scar care. https://www.leedsth.nhs.uk/patients/resources/occupational-therapy-scar-care/'

- id: numbness-after-surgery
  sideEffect: Numbness after surgery
  therapyTags: [surgery_recovery]
  linkedSideEffects: [stiff_shoulder]
  explanation: Small nerves are disturbed during surgery, so the chest, armpit or upper arm may feel numb or strange. Feeling often creeps back over months, though some patches may stay numb.
  selfHelp:
    - Check numb skin each day for rubbing or cuts.
    - Use an electric razor and a mirror for your armpit.
    - Make sure your bra does not dig in.
  homeRemedies:
    - Stroke healed skin with different fabrics, from silk to towelling.
    - Massage in plain moisturiser with a light touch.
    - Tuck a soft pad under your arm if it feels odd.
  behaviour:
    - Keep hot water bottles and ice off numb skin.
    - Test the shower with your other hand.
    - Cover the area in the sun.
  callTeamIf:
    - The numbness spreads.
    - Your hand feels clumsy. For new weakness in the hand or arm, call the emergency services.
    - It turns into burning or shooting pain.
  followUp:
    question: Where is the numbness?
    answers:
      - label: Around the scar, armpit or upper arm
        redFlagTopicId: null
      - label: It came suddenly, in my face or down one side
        redFlagTopicId: stroke-signs
      - label: In my legs or between them
        redFlagTopicId: spinal-cord-signs
  keywords:
    - $numb/dead + $armpit/$breast/$chest/scar/$wound/=arm/tricep/flap/expander/foob/=pit/abdomen/tummy/belly
    - $numb + $surgery/alnd/slnb/snb/dmx/bmx/=mx/dissection !! carpal
    - $numb + upper/inner/back of/arm
    - $armpit/$breast/scar + odd/funny/weird/strange/different/peculiar/foreign/alien/rubber/cardboard/anaesthetic + feel/touch
    - deodorant/shave + cant feel
    - $armpit/$breast/scar/$chest + no/not/cant/nothing + feel/feeling/sensation + touch/there/$surgery
    - $armpit/$breast/scar/$arm + dentist/novocaine/wooden/anaesthetised
    - $armpit/$breast/scar + someone/somebody elses
    - $numb/=sensation + $operated_area ! burning/pulling
    - =feeling/sensation + back/return/regain + $operated_area/flap/foob ! $pain/$tight/normal
    - $operated_area + wooden/rubbery/asleep/dead
    - zero/no/cant/not =feeling/tell/feel + touch/side + $operated_area
    - $numb side
    - =numb area/zone/patch/spot ! $hands_or_feet
    - =numb + back of ... $arm
    - nerve graft/grafting/reconnection/repair/regeneration/regrowth
    - resensation/reinnervation
    - novocaine/novocain + $surgery
    - $numb + $armpit/scar/$breast + still/permanent/months/years
    - get/got/regain =feeling/sensation back ! $hands_or_feet ?
    - $numb & post/after/since $surgery !! $hands_or_feet/carpal/emotionally
    - without =sensation/=feeling + $operated_area
    - =numb part/=there ! $hands_or_feet
  sources:
    - 'Breast Cancer Aotearoa Coalition: Surgery side-effects. https://www.breastcancer.org.nz/aboutBC/Treatment/Surgery/Side-effects'

- id: persistent-pain
  sideEffect: Lasting pain after surgery
  therapyTags: [surgery_recovery, aftercare]
  linkedSideEffects: [stiff_shoulder, anxiety]
  explanation: Healing nerves can send shooting, burning or aching feelings through the breast, scar or armpit, sometimes for months. This pain is real and can be treated, so do tell your team.
  selfHelp:
    - Keep your shoulder moving gently each day.
    - Wear a soft, well-fitted bra or top.
    - Break jobs into short spells, and pause before pain builds.
  homeRemedies:
    - Hug a cushion when you cough or travel.
    - Relax tight muscles under a warm shower.
    - Follow a relaxation session when it flares.
  behaviour:
    - Keep a note of what the pain is like and what sets it off.
    - Ask about physiotherapy or a pain clinic.
    - Do about the same amount on good days and bad.
  callTeamIf:
    - The pain is new, or getting worse.
    - It disturbs your sleep.
    - You notice a lump or a skin change.
  followUp:
    question: Which is closest to your pain?
    answers:
      - label: Familiar twinges or aching near the scar
        redFlagTopicId: null
      - label: Pressure in my chest, or pain on breathing
        redFlagTopicId: chest-pain
      - label: Severe, and nothing helps
        redFlagTopicId: severe-pain
  keywords:
    - $breast/scar/$armpit/$wound/expander + $pain/shooting/zaps/=burning/=burns/zingers/sting/hypersensitive/electrocuted !! cording
    - $pain/shooting/zaps/zingers/sting/hypersensitive + $surgery/surgical/alnd/slnb/dmx/bmx/=mx/dissection ! pill/meds/medication/$joint/cording
    - $pain + still/months/year + $surgery ! $joint
    - nerve/phantom/shooting pain ! $joint/kneecap/swallow/$leg
    - chest wall + $pain
    - pmps
    - $breast/scar/$armpit + electric/shocks/stabs/jabs/jolts/lightning/twinges/zings
    - $pain/burning/zaps/shocks + $breast/scar/$armpit/$wound + months/year/years/still
    - phantom + $breast
    - $pain + where ... $breast was/used
    - neuralgia/mastalgia
    - still + $pain/burn/nag & $surgery + months/year/years
    - $pain + after/since/though ... healed
    - $pain + lingering/ongoing/persistent/chronic/=lasting + $operated_area/$radiotherapy
    - $pain + where ... tumour/tumor/cancer/nodes was/were
    - $pain + tumour/tumor bed
    - zingers/allodynia/intercostobrachial
    - barbed wire + $operated_area
    - $armpit/scar/incision + sensitive/oversensitive + still/touch/months/years
    - still ... pain + months/year/healing/healed !! $joint/$back/$belly/$leg/$hands_or_feet/$mouth/head/muscle/bone/sex/shoulder
    - =rib/=ribs + $pain + $radiotherapy/$surgery
    - $armpit/scar/$surgery + rubbed raw !! $radiotherapy
    - scar/$surgery + like sunburn !! $radiotherapy
    - nerve + firing/misfiring/waking/regenerating + $operated_area
    - chronic pain !! $joint/muscle/arthritis/fibromyalgia/$back
  sources:
    - 'Breast Cancer Now: Side effects of surgery. https://breastcancernow.org/about-breast-cancer/are-you-having-breast-cancer-treatment/surgery/what-are-the-side-effects-of-surgery'
    - 'Breast Cancer Aotearoa Coalition: Surgery side-effects. https://www.breastcancer.org.nz/aboutBC/Treatment/Surgery/Side-effects'

- id: breast-swelling
  sideEffect: Breast swelling
  therapyTags: [radiotherapy, surgery_recovery]
  linkedSideEffects: [lymphoedema]
  explanation: Surgery and radiotherapy can slow the drainage of fluid from the breast or chest, leaving it heavy and puffy. It often goes down in the weeks after treatment. If it stays, a lymphoedema specialist can help.
  selfHelp:
    - Wear a soft, supportive bra with wide straps.
    - Keep up your arm and shoulder exercises.
    - Moisturise the skin gently.
  homeRemedies:
    - Support the breast with a small pillow when lying on your side.
    - Breathe slowly into your tummy a few times a day.
    - Wear a soft crop top at night if it feels better.
  behaviour:
    - Avoid seams and wires that leave marks.
    - Keep away from saunas and very hot baths.
    - Show your nurse or radiographer at your next visit.
  callTeamIf:
    - The swelling comes on quickly or is hard and painful.
    - It has not eased a few weeks after treatment.
    - The skin is hot, red or dimpled.
  followUp:
    question: How does the breast look and feel?
    answers:
      - label: A little swollen or heavy
        redFlagTopicId: null
      - label: Hot, red or quickly getting bigger
        redFlagTopicId: wound-or-line-infection
      - label: There is a lump or dimpling
        redFlagTopicId: new-lump
  keywords:
    - $breast/flap/foob + $swollen/puffy/heavy/heavier/bigger/larger/fuller/oedema/edema
    - $breast + $swollen/puffy/heavy/bigger + $radiotherapy/$surgery/$pain
    - $chest + $swollen/puffy
    - $breast + cup/size + up/bigger
    - $breast + waterlogged/spongy/boggy/fluid + $radiotherapy/=treated
    - bra + $tight/snug/marks/dents/digs/grooves + side/treated/$radiotherapy
    - treated $breast + $swollen/puffy/heavy/bigger/fuller
    - $breast + bloated/full/lymphoedema/lymphedema
    - $swollen/fuller/puffy/bigger/heavier/spilling + $irradiated_area
    - $breast + enlarged/waterlogged/boggy
    - $breast oedema/edema
    - $swollen/puffy + lumpectomy/mastectomy/reconstruction/surgery/surgeon/bra !! $arm/$armpit/$hands_or_feet/$leg/ankle/face/$belly/fluid
    - compression bra/vest/camisole
    - $breast + hold/holding/retain/retaining fluid
    - swell spot/pad
    - truncal/trunk/$chest lymphoedema/lymphedema/oedema/edema
    - cup size bigger/larger + $swollen/$surgery/side/$radiotherapy
    - post op/surgery/surgical $swollen/puffiness !! $arm/$armpit/$hands_or_feet/$leg/ankle/face/$belly
  sources:
    - 'Cancer Research UK: Side effects of radiotherapy. https://about-cancer.cancerresearchuk.org/about-cancer/breast-cancer/treatment/radiotherapy/side-effects'
    - 'Breast Cancer Now: Lymphoedema. https://breastcancernow.org/about-breast-cancer/treatment/lymphoedema/'

- id: tissue-tightening
  sideEffect: Firm or tight tissue after radiotherapy
  therapyTags: [radiotherapy, aftercare]
  linkedSideEffects: [stiff_shoulder]
  explanation: Months or years after radiotherapy, the treated area can become firmer, smaller or tighter. This is called fibrosis. Regular stretching helps to keep your chest and shoulder moving.
  selfHelp:
    - Stretch your chest and shoulder gently each day.
    - Massage healed skin as your physiotherapist shows you.
    - Sit tall and draw your shoulder blades back now and then.
  homeRemedies:
    - Stretch after a warm shower.
    - Moisturise the area daily.
    - Lie with your arms resting out on pillows and breathe into your ribs.
  behaviour:
    - Make stretching a lasting habit.
    - Have your bra refitted if your shape has changed.
    - Check the area monthly, so you know what is usual for you.
  callTeamIf:
    - You find a new lump or thickened patch.
    - Tightness limits your arm.
    - An implant feels hard or changes shape.
  followUp:
    question: Which is closest?
    answers:
      - label: Gradual firmness across the treated area
        redFlagTopicId: null
      - label: A distinct new lump
        redFlagTopicId: new-lump
      - label: Tightness or pressure inside my chest
        redFlagTopicId: chest-pain
  keywords:
    - fibrosis/fibrotic/contracture
    - $breast/tissue + hard/harder/firm/firmer/hardened/shrunk/shrank/shrinking/smaller/$tight/woody ! scar
    - $breast/tissue/skin/$chest/area/muscle + hard/harder/firm/firmer/hardened/shrunk/smaller/$tight/leathery/thick & $radiotherapy
    - $tight/firm/hardened + $radiotherapy
    - chest wall + $tight
    - $breast + rock/solid/wooden/higher/shrivelled ! $red/$hot
    - $radiotherapy + $stiff/stretchy/stretch/leather/woody/shrunk/shrunken/thickened/tough/rigid + skin/tissue/$breast/$chest/area/side/pec
    - treated $breast/side + firm/firmer/hard/harder/smaller/$tight/shrunk/shrinkage/higher
    - treated side/area/$breast + $stiff/stretchy
    - $hard_tissue/pulling + $irradiated_area
    - $breast + $hard_tissue
    - iron bra
    - skin + no give
    - fibrosis/fibrotic/=scarring/shrinkage/shortened/adhesions + $radiotherapy
    - $breast/flap/pec/pectoral + smaller/$stiff/dense/rubbery/shortened/$hard_tissue & $radiotherapy
    - no/less/lost give/elasticity/stretch + $irradiated_area
    - soften/loosen + $irradiated_area
    - pec/pecs/pectoral + $tight/$stiff
    - glued/tethered/bound/stuck + =ribs/=down/wall & $radiotherapy
  sources:
    - 'Breast Cancer Now: Side effects of radiotherapy. https://breastcancernow.org/information-support/facing-breast-cancer/going-through-breast-cancer-treatment/side-effects/side-effects-radiotherapy'
