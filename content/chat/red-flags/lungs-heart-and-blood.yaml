- id: cough-or-breathlessness
  sideEffect: New cough or breathlessness
  redFlag: true
  urgency: urgent
  explanation: A new cough or getting out of breath more easily can mean infection, a clot or inflamed lungs, which some treatments cause. It needs checking today, even if it is mild.
  behaviour:
    - Tell them which treatments you have had, including radiotherapy.
    - Rest sitting up, and check your temperature.
    - Call the emergency services if you are breathless at rest or have chest pain.
  keywords:
    - cough/coughing ! leak/leaking/sneeze
    - breathless/breathlessness/dyspnoea/dyspnea/=winded
    - =sob !! cry/tears/sad !! and/to/i/just =sob
    - short/shortness/out/shorter breath
    - breath short
    - =puffed ! up/face/$eye
    - out of puff
    - lose/losing breath
    - pneumonitis
    - stop/stopping ... for breath/air
    - huffing/=puffing ! up/face
    - cant lie flat ! $surgery/scar/$pain
    - breath + stairs/walking/lying/hill
    - hacking/chesty
    - cant lie down + breath/pillows
    - rattle/rattling/crackling/bubbling + $chest
    - =wind/breath back
    - breathing/breathe through ... straw
    - lung/lungs + full/fill/heavy/$tight/crackling/fluid
    - sleep/sleeping + sitting/propped up/upright + breath/air/cant
    - stop + halfway/half + stairs
    - =puffing/blowing + stairs/walking/hill
    - =lungs + burn/burning/wet
    - get/catch my =wind
    - less/no/little =puff
    - coughing fit
    - orthopnea/orthopnoea/bronchitis
    - $lack breath
    - dry/new/tickly bark/hack
    - =pant + stairs/walk/hill
    - cant ... stairs + without sitting/stopping/resting
    - pleural effusion ! resolved/gone
    - interstitial lung
    - chest cold/congestion/congested
    - crackling/crackles/rattling + exhale/inhale/breathe
  sources:
    - 'US Food and Drug Administration: FDA warns about rare but severe lung inflammation. https://www.fda.gov/drugs/fda-warns-about-rare-severe-lung-inflammation-ibrance-kisqali-and-verzenio-breast-cancer'
    - 'Leeds Teaching Hospitals NHS Trust: Unwell after treatment. https://leedsth.nhs.uk/services/leeds-cancer-centre/diagnostic-treatment-services/chemotherapy-and-immunotherapy/unwell-after-treatment'
    - 'Cancer Research UK: Cancer and the risk of blood clots. https://about-cancer.cancerresearchuk.org/about-cancer/coping/physically/cancer-and-the-risk-of-blood-clots'

- id: swollen-limb
  sideEffect: One swollen, warm or painful limb
  redFlag: true
  urgency: urgent
  explanation: Swelling, warmth or pain in one leg or arm can mean a blood clot. Cancer, some treatments and a line in the arm all make clots more likely.
  behaviour:
    - Do not rub or exercise the limb.
    - Take off rings or anything tight.
    - Call the emergency services if you become breathless or have chest pain.
  keywords:
    - dvt/thrombosis/thrombus/thrombophlebitis/phlebitis/thromboembolism/vte/clot !! none of those/these signs/symptoms
    - calf + $swollen/$hot/$red/hard/$tight/bigger
    - calf + $pain ! cramp
    - $leg + $swollen
    - =leg/thigh/shin + $hot/$red/bigger/puffy ! $rash/dots/specks/dry
    - =one/left/right =leg/=thigh + $pain ! cramp
    - behind/back ... knee + $pain
    - =one/left/right =ankle/=foot + $swollen/bigger/puffy
    - $arm + $swollen !! $lymph_nodes/heavy/heaviness/$surgery/ring/sleeve
    - $arm + $swollen + $sudden/$pain/blue/$line
    - $arm/$leg + blue/purple/discoloured ! bruise
    - neck + $swollen + $line/$arm/vein
    - calf ! $fine/stretch/exercise/raise ?
    - =one/left/right =leg ! $fine/stand/exercise/cramp ?
    - =one $arm/=hand + $swollen/bigger/$hot ! $lymph_nodes
    - vein + hard/$red/$swollen/bulging ! find/access
    - $leg + bigger/larger/fatter/thicker/huge
    - groin + $pain + $leg
    - =one $leg/ankle/foot + $odd/$tight/heavy/$hot/$red
    - $leg/ankle + than the other
    - calf + cramp + wont/not go/ease/shift/stop
    - calf + cramp + days/=constant + =one/left/right
    - vein + standing/sticking out + neck/$chest
    - =one shoe/boot/slipper/sock/trouser + $tight/fit/wont
    - $leg + shiny/taut + $tight/$pain/$hot
    - behind/back ... knee + $hot/$red/hard/$swollen
    - $arm + $line + fat/fatter/puffy/bigger/$tight/heavy/$pain
    - $leg + fat + $pain/$hot/=one
    - $arm + fat/huge/enormous/massive + $pain/$sudden/$hot
    - $arm/$leg/=hand/foot + dusky/mauve/bluish
    - ankle/foot/$leg/$arm is/gone/has double/doubled
    - =toes/=toe/=fingers/=finger/foot =gone/=turned/=turning/=going/=are black/blue/purple ! nail
    - left/right/=one + leg + $tight + other/left/right
    - lower leg + $tight/tender/hard
    - sock/shoe/boot + cutting/digging/$tight + just/only ... left/right/=one
    - $leg + $tight + just/only/on =one
    - =one ankle/knee + vanished/disappeared
    - lower =leg + $pain ! muscle/joint/knee
    - =foot/=leg/=arm + $cold + pale/white/blue
    - =foot $swollen
    - whole/entire =hand + $swollen/$red ! $lymph_nodes
    - $leg/$arm + warm to touch
    - svc/svco ! $line/tip
    - vena cava + obstruction/syndrome
    - $pain in left/right/=one =arm !! $surgery/$lymph_nodes/$joint/$needle_site/cording
    - left/right =hand + $swollen ! $lymph_nodes/$joint/ring !! $lymph_nodes/$surgery
    - =foot/=hand + purple/blue + dark/turned/turning/$swollen/$pain/$cold ! nail/bruise/vein
    - =foot/=hand is/was/looks purple/blue
    - =leg is/feels/be/=went/=gone $cold
    - =leg + heaviness/heavy + $pain
    - $leg/knee/ankle + $swollen/$pain & flight/flew !! stairs/steps
    - neck $swollen/enlarged
    - $swollen neck
    - $swollen in/on ... neck
  sources:
    - 'Cancer Research UK: Cancer and the risk of blood clots. https://about-cancer.cancerresearchuk.org/about-cancer/coping/physically/cancer-and-the-risk-of-blood-clots'
    - 'Royal Surrey NHS Foundation Trust: Oncology Treatment Hotline. https://royalsurrey.nhs.uk/cc-treatment-hotline'

- id: bleeding
  sideEffect: Unusual bleeding
  redFlag: true
  urgency: urgent
  explanation: Bleeding for more than a few minutes, black stools, red urine, unexplained bruises or pinpoint spots can mean that your blood is not clotting well. You may need a blood test today.
  behaviour:
    - Press on any bleeding with a clean cloth.
    - Tell them about every medicine you are on.
    - Call the emergency services if it is heavy or you feel faint.
  keywords:
    - $blood ! easily/donate/vial/period/brush/iron/$vagina ! low =blood ! =blood $fine ! =blood vessel/lab/marker/circulation/supply/iron/oestrogen/estrogen/cancer/ct/check/=numbers/disorder/ferritin
    - =bleeding/=bled ! easily/brush/$vagina
    - nosebleed
    - bloody $stool/$urine/nose/$diarrhoea/discharge
    - $stool + black/tarry/tar/maroon/red/bloody
    - $urine + red/pink/bloody/cola ! epirubicin/doxorubicin/beetroot/beets
    - petechiae/purpura
    - pinpoint/pinprick/tiny/little/small red/purple dots/=spots/specks
    - red/purple dots/pinpricks/specks
    - purple $rash
    - pinpoint/pinprick $rash/dots
    - $rash + not/wont fade/blanch/disappear
    - bruise + everywhere/unexplained/covered/huge/massive/nowhere ! $surgery
    - bruise + no/without reason/cause
    - bruise all over
    - $stool + dark/darker + sticky/shiny/smelly
    - $toilet/paper/wipe/wiped + red/pink
    - $urine + wine/rose/cranberry
    - nose + pouring/gushing
    - bruise + appearing/lots/loads/big/large/spreading/new ! $surgery/easily
    - freckles/dots + red/purple
    - $urine + red wine
    - $urine + brown/rusty/clots
    - $stool + ink/coal/charcoal
    - $stool + like coffee
    - gums + oozing/pouring
    - $stool + dark red
    - $urine + ribena/rust/crimson/coke
    - $stool + liquorice/licorice/treacle/jet/pitch
    - dots/specks/speckles/pinpricks + $leg/ankle/skin + tiny/appeared/covered/over
    - nose + wont stop ! running/dripping
    - $urine + like beetroot
    - bruise + themselves/spontaneous/random/mystery/own
    - bruise + not/cant/never ... explain/remember/bumped/knocked
    - $rash/dots + red pen/biro/ink/marker
    - $stool + dark + metallic/smell/coffee
    - hematuria/haematuria/melena/melaena/epistaxis/hematochezia
    - pillow/sheets/bowl/pan was/is/were/went/full red/crimson
    - non blanching
    - bruise larger/bigger/growing/expanding ! $surgery
    - purple/blue patch/marks + appeared/appearing ! $surgery/$needle_site
    - bruise + no idea/clue
    - gums + seeping
    - $toilet + black + sticky/tarry
    - rectal/gi/gastrointestinal/internal bleed
    - thrombocytopenia/platelets + =spots/dots
    - bruise + easily + $sudden
    - unusual/unknown/unexplainable/inexplicable/abnormal/excessive/extensive/mysterious bruise
    - bruise + showing/popping/turning/cropping up
    - black and blue + $widespread
    - inr + high/elevated/$five_or_more
    - $stool very/really/so/extremely dark
    - =sudden/=suddenly bruise/bruising
    - blotches/=spots/=dots under skin
  sources:
    - 'National Cancer Institute: Bleeding and bruising (thrombocytopenia) and cancer treatment. https://www.cancer.gov/node/901860/syndication'
    - 'Leeds Teaching Hospitals NHS Trust: Unwell after treatment. https://leedsth.nhs.uk/services/leeds-cancer-centre/diagnostic-treatment-services/chemotherapy-and-immunotherapy/unwell-after-treatment'

- id: heart-symptoms
  sideEffect: Palpitations, swollen ankles or fast weight gain
  redFlag: true
  urgency: urgent
  explanation: A racing or uneven heartbeat, swollen ankles or weight that rises within days can mean that treatment is affecting your heart.
  behaviour:
    - Sit down and rest.
    - Count your pulse for a minute, if you can.
    - Call the emergency services if you have chest pain, feel faint or are short of breath.
  keywords:
    - palpitation/arrhythmia/tachycardia/afib
    - $heart + racing/pounding/fluttering/skipping/irregular/fast/faster/rapid/thumping/hammering/uneven/erratic/jumping/missing/funny/high/crazy/flipping/quickly
    - chest + fluttering/fluttery/pounding/thumping
    - pulse/rate/hr + $fast_pulse
    - ankle/=feet + $swollen/balloon/huge ! peeling/sole
    - gained/put/up + kg/kilo/lb/lbs/pound/stone + =days/=week/overnight/weekend
    - $sudden/rapid/rapidly + weight gain
    - $heart + $odd/beat/beating/banging/flutter/mad/mile/slow/galloping ! bad for $heart
    - heartbeat/=pulse ! $fine/$resting_pulse ?
    - heart rate ! $fine/exercise/$resting_pulse ?
    - ankle + disappeared/dent/pitting
    - $heart + dozen/clappers/overdrive/thudding/hundred/speeding/quick
    - $heart all over the place/shop
    - heart going ?
    - $heart + out of ... chest
    - $heart + flip/flop/somersaults/bird/butterfly/drum/pausing/pauses/stuttering/lurching/bonkers/berserk/haywire/wild/nuts
    - chest + bird/butterflies/flipping/thudding/hammering/racing
    - skipped/missed/extra/ectopic =beats
    - ankle + elephant/puddings/spilling/bulging
    - $heart + train/racehorse/jackhammer/drum/rabbit/hummingbird + like
    - $heart + wont/not slow/settle/calm
    - $weight_unit + up/gained/heavier/put + since ... monday/tuesday/wednesday/thursday/friday/saturday/sunday/yesterday/weekend
    - ankle + vanished/gone + have/my ! over/$pain/$stiff
    - $leg/ankle/=feet + filling/full/filled + fluid/water
    - $heart + stopping/stops/stalling/misfiring/quivering
    - $number/two/three/four/five kg/kilo/lb/lbs/pound in $number/two/three/four/five/few =days ! lost/down/dropped
    - cankles + $recently/new/$cancer_drug/dent
    - finger/thumb/press/pressing + leave/left/stays + dent/dimple/pit/indent/hollow
    - pitting oedema/edema
    - $weight_unit + heavier/gained/gain/more/extra/jumped + $few_days ! lost/lose/lift/cost
    - weight/scales + jumped/shot/leapt/rocketed/soared + $few_days
    - =palps/bradycardia/fibrillation/=ectopics
    - racy/speedy/jumpy/fluttery $heart
    - thudding/pounding/thumping/fluttering in throat/neck
    - $heart + out of rhythm/sync
    - =flutters/=fluttering + $dizzy/faint
    - $heart + like machine gun
    - svt/pvcs/tachy/tachycardic/bradycardic/dysrhythmia ! $prevention/about
    - atrial flutter
    - a fib
    - heart failure ! $prevention/about/$afraid
    - chf ! $prevention/about
    - cardiomyopathy ! $prevention/about/common
    - defibrillator + shocked/fired
    - $heart + slamming/wonky/=acting/speed/sped
    - $heart + shot/jumped/stuck + $fast_pulse
    - $heart + =races/=raced/palpitating/elevated/increased/accelerated/abnormal/irregularity ! exercise/$prevention
    - long/prolonged qt
    - qt prolongation
    - ankle/=feet/$leg + oedema/edema/adema ! mild
    - $heart + fluttery/runaway/thrashing
    - $heart + pumping + hard/harder/throat/loud/forcefully ! exercise
    - $heart runs/running away/wild
    - =flutters/=fluttering + again/minutes/seconds/episode/keeps/=constant ! $eye/$belly/ear/muscle/baby
    - =hr/bpm/=pulse + drop/dip/plummet/low
    - $fast_pulse bpm ! exercise/workout/music/song
    - =hr/=pulse/bpm + 30/32/34/35/36/37/38/39/40/42/44/45 ! minutes/mins/week
    - ef/lvef/ejection + dropped/fell/fallen/plummeted + $recently/$tired/$dizzy
    - abnormal/irregular ekg/ecg
    - vtach
  sources:
    - 'American College of Cardiology: Breast cancer and your heart, signs and symptoms. https://www.cardiosmart.org/topics/cancer-treatment-and-your-heart/breast-cancer-and-your-heart/signs-and-symptoms'
    - 'Macmillan Cancer Support: Effects on the heart. https://www.macmillan.org.uk/information-and-support/breast-cancer/coping/side-effects-and-symptoms/late-effects-of-breast-cancer-treatment/effects-on-the-heart.html'
