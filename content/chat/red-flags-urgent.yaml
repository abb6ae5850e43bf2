- id: fever
  sideEffect: A high temperature
  redFlag: true
  urgency: urgent
  explanation: A temperature of 37.5 °C (99.5 °F) or more can be the only sign of a serious infection during treatment. At 38 °C (100.4 °F) or more during chemotherapy, or in the six weeks after, you need hospital at once, day or night.
  behaviour:
    - Call even if you feel well, or the reading has come down.
    - Do not use anything to lower the temperature before you have spoken to them.
    - Have the reading and the date of your last treatment ready.
  keywords:
    - $high_reading
    - fever/feverish/febrile/pyrexia/fieber/fiebre
    - $temperature ! $normal_reading ! $low_reading ! $temperature fine/normal/ok/okay/good/low ! $temperature and fine/normal/ok/okay ! normal/low $temperature
    - high/raised/running/spiked/spiking/elevated $temperature
    - $temperature high/up/raised/rising/climbing/spiked/elevated
    - burning up ! $flush
    - forehead + $hot/burning/boiling
    - hot to touch
    - boiling/roasting + shiver/ill/unwell/chemo
    - thermometer + high/red
    - thermometer ! $normal_reading/$fine/buy/which/best ?
    - $carer_subject + burning/boiling/roasting ! $flush/$urine/$hands_or_feet/mouth
    - body + $hot/burning + ache/cold/weak/trembling
    - $hot + shaky/clammy/achy + chemo
    - on fire + forehead/head/skin/body + ache/shiver/ill/chemo
    - fever + high/spiking
    - feel/felt $hot + unwell/ill/shivery/shaky
    - running hot ! $flush
  sources:
    - 'The Christie NHS Foundation Trust: Infection and fever advice. https://www.christie.nhs.uk/patients-and-visitors/services/acute-oncology/infection-and-fever-advice'
    - 'East and North Hertfordshire NHS Trust: What is acute oncology. https://www.enherts-tr.nhs.uk/patients-visitors/our-services/chemotherapy-lister-macmillan-cancer-centre/what-is-acute-oncology/'
    - 'NICE: If you become unwell during your anticancer treatment. https://nice.org.uk/guidance/cg151/ifp/chapter/If-you-become-unwell-during-your-anticancer-treatment'

- id: low-temperature
  sideEffect: A low temperature
  redFlag: true
  urgency: urgent
  explanation: A temperature below 36 °C (96.8 °F) can be a sign of serious infection, just as a fever can.
  behaviour:
    - Call now, without waiting for a second reading.
    - Wrap up warmly and keep someone with you.
    - Have the date of your last treatment ready.
  keywords:
    - $low_reading
    - low $temperature
    - $temperature low/dropped/dropping/below ! $normal_reading
    - $temperature/thermometer ... below/under 36
    - hypothermia
  sources:
    - 'The Christie NHS Foundation Trust: Infection and fever advice. https://www.christie.nhs.uk/patients-and-visitors/services/acute-oncology/infection-and-fever-advice'
    - 'East and North Hertfordshire NHS Trust: What is acute oncology. https://www.enherts-tr.nhs.uk/patients-visitors/our-services/chemotherapy-lister-macmillan-cancer-centre/what-is-acute-oncology/'

- id: chills
  sideEffect: Chills or feeling unwell
  redFlag: true
  urgency: urgent
  explanation: Shivering or feeling ill during treatment can mean an infection, even when your temperature is normal. Some medicines hide a fever.
  behaviour:
    - Check your temperature, and call whatever it shows.
    - Say which medicines you have had today.
    - Do not go to bed to sleep it off.
  keywords:
    - =chills
    - a =chill
    - shiver/shivery/shivering
    - teeth + chatter
    - the =shakes
    - =shaking/shaky/trembling + cold/freezing/hot/sweating/blanket/duvet
    - =shaking all over
    - hot and/then cold
    - cold and/then hot
    - cant get/stay warm
    - cant warm up
    - cold sweat
    - unwell
    - feel/felt/really/very/so/look/seem/quite =ill/=poorly
    - feel/felt dreadful/awful/terrible/rotten/rough/horrendous/lousy ! about/for/guilty
    - not feel/feeling/look well/right
    - feel like death
    - something + seriously/badly wrong
    - flu/fluey/fluish/influenza ! $bone_infusion/jab/vaccine/shot/catch/avoid
    - coming down with
    - freezing/frozen/cold + duvet/blanket/heating/layers/jumper ! $hands_or_feet/$flush
    - feel/felt/im freezing
    - cant/wont stop =shaking/trembling
    - =shaking/trembling/shaky ?
    - goosebumps/shuddering
    - never felt this/so ill/bad/awful/unwell/sick
    - getting/got/going worse/downhill + fast/quickly/hour/rapidly
    - feel/felt very/really/so bad ! about/for/guilty
    - something not right
    - =ill/=poorly + $carer_subject/chemo ?
    - sweat/sweaty/sweating/boiling/$hot + freezing/icy ! $flush
    - feel/felt ghastly/grim/horrible/wretched/shocking/dire ! about/for/guilty/look
    - feel/felt like ... flu/dying
    - cold to the bone
    - bones/teeth rattling
    - cold + inside/core + cant
    - aching/achy/$pain + cold + $hot
    - =shaking/=shakes + $sudden/$unstoppable/bed/leaf
    - gone/going downhill
    - under the weather
    - off colour/color
  sources:
    - 'The Christie NHS Foundation Trust: Infection and fever advice. https://www.christie.nhs.uk/patients-and-visitors/services/acute-oncology/infection-and-fever-advice'
    - 'Leeds Teaching Hospitals NHS Trust: Unwell after treatment. https://leedsth.nhs.uk/services/leeds-cancer-centre/diagnostic-treatment-services/chemotherapy-and-immunotherapy/unwell-after-treatment'
    - 'University Hospitals Birmingham NHS Foundation Trust: Acute Oncology Service. https://www.uhb.nhs.uk/services/cancer/patients-and-visitors/acute-oncology-service-aos'

- id: infection-signs
  sideEffect: Signs of an infection
  redFlag: true
  urgency: urgent
  explanation: A sore throat, burning when you pass urine, or any place that is hot, red or oozing can mean an infection. During treatment, small infections can grow quickly.
  behaviour:
    - Check your temperature, and call whatever it shows.
    - Say when you last had treatment.
    - Do not treat it yourself with medicines you have at home.
  keywords:
    - =infection/=infected ! risk/avoid/prevent/catch/protect/prone/of/about
    - think have ... =infection
    - signs/symptoms of =infection
    - sore throat ! $radiotherapy
    - throat $pain ! $radiotherapy/swallow
    - $urine + burn/sting/$pain/cloudy/smelly/razor
    - uti/cystitis/abscess/tonsillitis/pneumonia/shingles/chickenpox
    - pus
    - positive + covid
    - got/have/caught covid
    - cut/bite/graze/scratch/nail + $oozing/$swollen/angry
    - phlegm/sputum/mucus + green/yellow/brown
    - =infection ?
    - $urine + smell/stink/fire/glass
    - throat + white/razor
    - =boil/earache
    - ear + $pain
    - tonsil
    - got/have/caught a cold + i/ive/im + chemo
  sources:
    - 'The Christie NHS Foundation Trust: Infection and fever advice. https://www.christie.nhs.uk/patients-and-visitors/services/acute-oncology/infection-and-fever-advice'
    - 'University Hospitals Birmingham NHS Foundation Trust: Acute Oncology Service. https://www.uhb.nhs.uk/services/cancer/patients-and-visitors/acute-oncology-service-aos'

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
    - breathless/breathlessness/dyspnoea/dyspnea/=winded/=sob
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
    - dvt/thrombosis/clot
    - calf + $swollen/$hot/$red/hard/$tight/bigger
    - calf + $pain ! cramp
    - $leg + $swollen
    - =leg/thigh/shin + $hot/$red/bigger/puffy ! $rash
    - =one/left/right =leg/=thigh + $pain ! cramp
    - behind/back ... knee + $pain
    - =one/left/right =ankle/=foot + $swollen/bigger/puffy
    - $arm + $swollen ! $lymph_nodes/heavy/heaviness/$surgery/ring/sleeve
    - $arm + $swollen + $sudden/$pain/blue/$line
    - $arm/$leg + blue/purple/discoloured ! bruise
    - neck + $swollen + $line/$arm/vein
    - calf ! $fine/stretch/exercise/raise ?
    - =one/left/right =leg ! $fine/stand/exercise ?
    - =one $arm/=hand + $swollen/bigger/$hot ! $lymph_nodes
    - vein + hard/$red/$swollen/bulging
    - $leg + bigger/larger/fatter/thicker/huge
    - groin + $pain + $leg
    - =one $leg/ankle/foot + $odd/$tight/heavy/$hot/$red
    - $leg/ankle + than the other
    - calf + cramp + wont/not go/ease/shift/stop
    - calf + cramp + days/=constant + =one/left/right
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
    - $blood ! easily/low/donate/period/brush/iron
    - =bleeding/=bled ! easily/brush
    - nosebleed
    - bloody $stool/$urine/nose/$diarrhoea/discharge
    - $stool + black/tarry/tar/maroon/red/bloody
    - $urine + red/pink/bloody/cola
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
    - $stool + coffee/ink/coal/charcoal
    - gums + oozing/pouring
    - $stool + dark red
  sources:
    - 'National Cancer Institute: Bleeding and bruising (thrombocytopenia) and cancer treatment. https://www.cancer.gov/node/901860/syndication'
    - 'Leeds Teaching Hospitals NHS Trust: Unwell after treatment. https://leedsth.nhs.uk/services/leeds-cancer-centre/diagnostic-treatment-services/chemotherapy-and-immunotherapy/unwell-after-treatment'

- id: repeated-vomiting
  sideEffect: Being sick again and again
  redFlag: true
  urgency: urgent
  explanation: Being sick twice or more in 24 hours can dry you out and stop your medicines working. Six times or more, or not keeping drinks down, needs assessing straight away.
  behaviour:
    - Keep trying tiny sips of water.
    - Tell them how often you have been sick and when you last passed urine.
    - Ask what to do about medicines you could not keep down.
  keywords:
    - $vomit + $twice_or_more
    - sick $twice_or_more ! feel/felt
    - $vomit + $unstoppable/$all_day/repeatedly/again/violently/projectile/$severe/everything
    - keep/kept $vomit
    - keep/kept on $vomit
    - $vomit + since yesterday/last/this/morning
    - $vomit a lot
    - $cannot/not keep/kept/hold ... down ! weight
    - nothing/not/wont ... stay/staying down
    - everything/water/drink ... comes/coming ... up
    - $vomit + second/third/fourth/fifth/sixth time
    - $vomit + $number hours/days
    - $vomit since ! once
    - still $vomit
    - $vomit + despite/even
    - head in ... bucket/toilet/bowl
    - sick + $unstoppable ! feel/felt/feeling
    - $vomit + every time
    - $vomit + all the time
    - $vomit + =lots/loads/much
    - sick + every ... hour/minutes/mins ! feel/felt
    - sick all night ! feel/felt
    - sick again ! feel/felt
    - keep/kept bringing ... up
    - $vomit + lost count
    - $vomit + bile/water/sips/fluids
    - $vomit + not working/helping
    - $vomit + most/half ... night/day
    - $vomit + two/2/three/3 days
    - $vomit + $diarrhoea
    - both ends
  sources:
    - 'St George’s University Hospitals NHS Foundation Trust: Feeling sick or being sick. https://www.stgeorges.nhs.uk/aos/patients/side-effects/feeling-sick-or-being-sick/'
    - 'Gloucestershire Hospitals NHS Foundation Trust: Feeling sick (nausea) and vomiting. https://gloshospitals.nhs.uk/our-services/services-we-offer/cancer/systemic-anti-cancer-therapies-home/sact-treatment/sact-side-effects-symptom-support/sact-side-effects-feeling-sick-nausea-andor-vomiting'

- id: dehydration
  sideEffect: Unable to drink enough
  redFlag: true
  urgency: urgent
  explanation: If you cannot drink, or are passing much less urine, your body can run short of fluid quickly. You may need fluids through a drip.
  behaviour:
    - Try tiny sips or ice chips while you wait.
    - Stand up slowly, with someone nearby.
    - Call the emergency services if you have passed no urine all day or feel confused.
  keywords:
    - dehydrated/dehydration
    - $cannot drink ! alcohol/wine/coffee/tea/milk
    - $cannot/not/stopped/wont eat/eaten/eating or/and/nor drink/drunk/drinking
    - not/stopped/wont =drinking/=drunk/=drank ! alcohol/wine/coffee
    - wont/refusing/nothing drink
    - $cannot ... swallow/manage/sip/take ... water/fluid/liquid/saliva/anything/drink/sip
    - cant swallow ! tablet/pill
    - too $pain/sick/much to ... drink/swallow
    - hardly/barely/less ... $urine
    - not ... $urine much
    - not $urine
    - not passing/passed urine/water
    - $urine + dark/brown
    - very little $urine
    - not ... drink/fluids/water/sip + $all_day/today/yesterday/since ! alcohol/wine/hot
    - nothing to drink
    - only ... sips
    - $cannot ... get ... fluid/water/liquid/anything down/in
    - even water + $pain/burns/cant
    - $urine once + today/day
    - $urine + tea/dribble/trickle/drops
    - half/one/only ... glass/cup/sip/mouthful + water/drink/fluid/tea + days/today/yesterday/$all_day
    - water/drinking/fluids + impossible/unbearable/agony
    - not/cant ... face/manage/tolerate/touch ... water/fluid/drink/liquid
    - not drinking enough/much/anything
    - sunken eyes
    - not ... $urine + much/hardly/lot
    - $urine + hardly/barely/stopped
  sources:
    - 'St George’s University Hospitals NHS Foundation Trust: Feeling sick or being sick. https://www.stgeorges.nhs.uk/aos/patients/side-effects/feeling-sick-or-being-sick/'
    - 'Leeds Teaching Hospitals NHS Trust: Unwell after treatment. https://leedsth.nhs.uk/services/leeds-cancer-centre/diagnostic-treatment-services/chemotherapy-and-immunotherapy/unwell-after-treatment'
    - 'Royal Surrey NHS Foundation Trust: Oncology Treatment Hotline. https://royalsurrey.nhs.uk/cc-treatment-hotline'

- id: severe-diarrhoea
  sideEffect: Severe diarrhoea
  redFlag: true
  urgency: urgent
  explanation: Four or more loose stools in a day can dry you out fast. Any diarrhoea with blood, or during or after immunotherapy, can mean an inflamed bowel.
  behaviour:
    - Keep sipping drinks.
    - Tell them how many times you have been, and whether there was blood.
    - Ask what to do about any cancer treatment you have at home.
  keywords:
    - $diarrhoea/$stool + $four_times_or_more
    - $toilet + $four_times_or_more ! $urine/night
    - $diarrhoea + $unstoppable/$all_day/$severe/$blood/$dizzy/explosive/pouring
    - $diarrhoea & $immunotherapy
    - cant get off $toilet
    - colitis
    - $diarrhoea + since yesterday/last/monday/tuesday/wednesday/thursday/friday/saturday/sunday
    - $diarrhoea + despite/worse
    - $diarrhoea + not working/helping
    - on/to $toilet + $all_day ! $urine
    - living on $toilet
    - $diarrhoea + lost count
    - $stool + every ... hour/minutes/mins
    - $diarrhoea + three/3/four/4/five/5 days
    - $diarrhoea + woke/waking/accident
    - $diarrhoea + mucus/slime
  sources:
    - 'Leeds Teaching Hospitals NHS Trust: Unwell after treatment. https://leedsth.nhs.uk/services/leeds-cancer-centre/diagnostic-treatment-services/chemotherapy-and-immunotherapy/unwell-after-treatment'
    - 'The Christie NHS Foundation Trust: Infection and fever advice. https://www.christie.nhs.uk/patients-and-visitors/services/acute-oncology/infection-and-fever-advice'
    - 'Society for Immunotherapy of Cancer: Side effects. https://www.sitcancer.org/connectedold/p/patient/resources/side-effects'

- id: wound-or-line-infection
  sideEffect: A hot, red or oozing wound, arm or line
  redFlag: true
  urgency: urgent
  explanation: Heat, redness, swelling or oozing around a wound, breast, arm, port or line can mean an infection that spreads quickly. On darker skin, redness may be harder to see.
  behaviour:
    - Check your temperature.
    - Photograph the area, so you can tell if it spreads.
    - Cover it loosely, and do not squeeze it or flush the line.
  keywords:
    - $wound/$line + $red/$hot/$oozing
    - $wound + $swollen/throbbing ! squishy/sloshing/seroma
    - $line + $swollen/$pain/burning/stinging/blister
    - scar + $hot/$oozing/angry/inflamed
    - scar + $red + $swollen/spreading/$pain
    - $arm/$breast/$armpit + $red/$hot ! $radiotherapy/$rash
    - $arm/$breast/$armpit/=hand/skin + $red + $hot + $swollen
    - $breast/$armpit + pus/oozing/=infected
    - cellulitis/mastitis
    - red streak/=line/=lines/track
    - $red + spreading/creeping/tracking
    - $breast + $swollen + $sudden/quickly/rapidly
    - haematoma/hematoma
    - $line/$wound + $odd/yellow/green/crusty/wet/soaked/fluid/sticky/lump/cloudy/pink/fire
    - $line/$wound ! $fine/when/shower/swim/removed/removal/flush/change/fitted/ferry/usb/charging/salad/knitting ?
    - $wound + more/worse/increasing + $pain
    - scar + yellow/green
    - $arm/$breast + $red + $hot
    - $wound/$line/scar + stuff/liquid/something coming/leaking
    - $wound/$line + $pain + touch/worse/new/more
    - $breast + twice/double size
    - $arm + pink/scarlet/crimson + $hot/$swollen/$pain/bright
  sources:
    - 'The Christie NHS Foundation Trust: Infection and fever advice. https://www.christie.nhs.uk/patients-and-visitors/services/acute-oncology/infection-and-fever-advice'
    - 'Breast Cancer Now: Side effects of surgery. https://breastcancernow.org/about-breast-cancer/are-you-having-breast-cancer-treatment/surgery/what-are-the-side-effects-of-surgery'
    - 'Leeds Teaching Hospitals NHS Trust: Unwell after treatment. https://leedsth.nhs.uk/services/leeds-cancer-centre/diagnostic-treatment-services/chemotherapy-and-immunotherapy/unwell-after-treatment'

- id: open-wound
  sideEffect: A wound that opens
  redFlag: true
  urgency: urgent
  explanation: A wound that opens, or a drain or line that comes loose, lets infection in and needs to be seen today.
  behaviour:
    - Cover it with a clean, dry dressing.
    - Do not try to close it or push anything back in.
    - Rest the arm on that side.
  keywords:
    - $wound/scar + open/opened/reopened/split/burst/gaping/popped/apart/undone/hole/separating/ripped/torn
    - $line/=drain/stitch ... fell/fallen/came/come/coming/pulled/slipped out/loose
    - $wound/scar/nipple/flap + black
    - implant + exposed/showing/poking
    - dehiscence
    - $wound/scar + not/wont heal/healing/close/closing
    - $wound/scar + gap/edges/unzipped
    - see inside + $wound/scar
    - $line + out/cracked/split/snapped/longer/moved ! taken/removed/when
    - see + implant/expander
    - cut + open/opened/gaping/apart + $surgery/$breast
  sources:
    - 'Breast Cancer Now: Side effects of surgery. https://breastcancernow.org/about-breast-cancer/are-you-having-breast-cancer-treatment/surgery/what-are-the-side-effects-of-surgery'
    - 'Royal Surrey NHS Foundation Trust: Oncology Treatment Hotline. https://royalsurrey.nhs.uk/cc-treatment-hotline'

- id: back-pain
  sideEffect: New or worsening back pain
  redFlag: true
  urgency: urgent
  explanation: Most back pain has an everyday cause. After breast cancer, pain that is new, worsening, wraps around you or disturbs sleep needs checking quickly, in case something is pressing on the spine.
  behaviour:
    - Avoid lifting, bending and exercise for now.
    - Tell them about any tingling or numbness.
    - Call the emergency services if your legs are weak or you lose bladder or bowel control.
  keywords:
    - $back + $pain/backache + worse/worsening/new/$severe/night/wake/woke/sleep/awake/$sudden/=constant
    - $back + worse/worsening/new/$severe/night/wake/woke/sleep/awake/$sudden/=constant/band ! $itchy/$rash/sweat/on
    - $back + wont/not go/ease/shift/better
    - spine + $pain
    - band/belt + around/round + rib/middle/body/waist/trunk/$belly
    - $pain + wrap/wrapping + rib/=back/front
    - $back + $pain/backache + weeks/lying/lie/cough/sneeze/rib/chest/$leg/mets
    - $back + killing me
    - $pain + between shoulder blades
    - neck $pain + $severe/worse/new/night/$numb
  sources:
    - 'Macmillan Cancer Support: Metastatic spinal cord compression. https://macmillan.org.uk/cancer-information-and-support/impacts-of-cancer/metastatic-spinal-cord-compression'
    - 'Royal National Orthopaedic Hospital: MSCC patient information. https://www.rnoh.nhs.uk/services/spinal-surgical-unit/metastatic-spinal-cord-compression/mscc-patient-information'

- id: jaundice
  sideEffect: Yellow skin or eyes
  redFlag: true
  urgency: urgent
  explanation: Yellow skin or eyes, often with dark urine or pale stools, can mean that your liver is under strain. You need a blood test today.
  behaviour:
    - List all your medicines, supplements and herbal products.
    - Ask what to do about the next ones that are due.
    - Do not drink alcohol.
  keywords:
    - jaundice/jaundiced
    - yellow/yellowish/yellowy/yellowing + skin/$eye/face/complexion ! bruise/nail
    - look/gone/turned/turning/going yellow/yellowish ! bruise/nail/toenail/fingernail/teeth/leaves
    - pale/clay/white/chalky $stool
    - $stool pale/white
    - =whites + $eye + $odd/colour/color/tinge/golden/orange
    - skin/$eye + orange/golden/sallow/mustard ! peel
    - im/shes/hes/she/he yellow/yellowish
    - yellow tinge/tint
  sources:
    - 'Mayo Clinic: Tamoxifen side effects. https://www.mayoclinic.org/drugs-supplements/tamoxifen-oral-route/side-effects/drg-20066208'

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
    - heart/heartbeat/pulse + racing/pounding/fluttering/skipping/irregular/fast/faster/rapid/thumping/hammering/uneven/erratic/jumping/missing/funny/high/crazy/flipping/quickly
    - chest + fluttering/pounding/thumping
    - pulse/rate/hr + $fast_pulse
    - ankle/=feet + $swollen/balloon/huge ! peeling/sole
    - gained/put/up + kg/kilo/lb/lbs/pound/stone + =days/=week/overnight/weekend
    - $sudden/rapid/rapidly + weight gain
    - heart/heartbeat/pulse + $odd/beat/beating/banging/flutter/mad/mile/slow/galloping
    - heartbeat/=pulse ! $fine ?
    - heart rate ! $fine/exercise ?
    - ankle + disappeared/dent/pitting
  sources:
    - 'American College of Cardiology: Breast cancer and your heart, signs and symptoms. https://www.cardiosmart.org/topics/cancer-treatment-and-your-heart/breast-cancer-and-your-heart/signs-and-symptoms'
    - 'Macmillan Cancer Support: Effects on the heart. https://www.macmillan.org.uk/information-and-support/breast-cancer/coping/side-effects-and-symptoms/late-effects-of-breast-cancer-treatment/effects-on-the-heart.html'

- id: blistering-rash
  sideEffect: A blistering or spreading rash
  redFlag: true
  urgency: urgent
  explanation: A rash that blisters, peels, hurts or spreads fast can be a serious reaction or an infection such as shingles.
  behaviour:
    - Do not burst blisters or put creams on them.
    - Photograph the rash and check your temperature.
    - Tell them if your mouth or eyes are sore too.
  keywords:
    - blister/blistering/blistered ! shoe/pack
    - skin + peeling/coming/sloughing off ! $hands_or_feet/$radiotherapy
    - $rash + spreading/everywhere/$severe/peeling/painful/raw
    - $rash/peeling + all over
    - $rash + whole/entire body
    - $rash & $immunotherapy
    - stevens johnson
    - $rash + $mouth + ulcer/=sores
    - skin + raw/broken/weeping/open ! $hands_or_feet
    - $rash + covering/covered/worse
    - head to toe + $rash
  sources:
    - 'National Cancer Institute: Skin and nail changes. https://survivorship.cancer.gov/springboard/symptoms/skin-and-nail-changes'
    - 'Cancer Support Community: Skin and nail changes. https://www.cancersupportcommunity.org/article/skin-nail-changes'

- id: extreme-thirst
  sideEffect: Extreme thirst
  redFlag: true
  urgency: urgent
  explanation: Thirst that will not go away, often with passing a lot of urine, can mean very high blood sugar or calcium. A blood test will show it.
  behaviour:
    - Keep drinking water, and avoid sweet drinks.
    - Check your blood sugar if you have a meter.
    - Call the emergency services if you become drowsy or confused.
  keywords:
    - thirst/thirsty + $severe/extremely/very/so/really/always/$all_day/incredibly/unquenchable/raging/excessive/crazy/desperately/insanely/terribly/super
    - thirst/thirsty + $urine/blurry/blurred/piqray/alpelisib/capivasertib
    - thirsty all the time
    - cant stop drinking
    - cant quench
    - sugar/glucose + very/really/extremely/sky/dangerously high
    - ketones/ketoacidosis
    - drinking + litres/liters/gallons/pints + thirsty/still
    - never ... so/this thirsty
    - thirst + wont/nothing/cant
    - cant get enough water/drink
  sources:
    - 'The Breast: A multidisciplinary approach to optimizing care of patients treated with alpelisib. https://pmc.ncbi.nlm.nih.gov/articles/PMC8749445'

- id: severe-weakness
  sideEffect: Severe weakness, or a headache with immunotherapy
  redFlag: true
  urgency: urgent
  explanation: Being too weak to get up can mean infection or low blood counts. During or after immunotherapy, weakness or a lasting headache can also mean that a hormone gland is inflamed.
  behaviour:
    - Tell them if you have ever had immunotherapy.
    - Check your temperature.
    - Ask someone to stay with you and help you move about.
  keywords:
    - too/so/extremely/very/incredibly weak
    - $severe weakness
    - $weak + $cannot ... stand/up/lift/move
    - cant get out of bed ! mood/depressed/sad/motivation/stiff
    - cant get up ! stairs/morning
    - cant lift head
    - $headache/$weak & $immunotherapy
    - $tired + $severe/extremely & $immunotherapy
    - no strength + stand/walk/up/lift
    - cant/barely/hardly move ! $arm/shoulder/$stiff/$joint/appointment
    - not ... out of bed + days/since
    - weak as kitten
    - $cannot lift ... head
    - $cannot + get/getting out of bed + $weak/days
    - $weak + cant/barely/hardly
  sources:
    - 'Society for Immunotherapy of Cancer: Side effects. https://www.sitcancer.org/connectedold/p/patient/resources/side-effects'
    - 'East and North Hertfordshire NHS Trust: What is acute oncology. https://www.enherts-tr.nhs.uk/patients-visitors/our-services/chemotherapy-lister-macmillan-cancer-centre/what-is-acute-oncology/'

- id: blocked-bowel
  sideEffect: Constipation with vomiting
  redFlag: true
  urgency: urgent
  explanation: Constipation with vomiting, a hard swollen tummy or not passing wind can mean that the bowel is blocked.
  behaviour:
    - Do not eat until you have spoken to them.
    - Do not use anything to make your bowels move.
    - Tell them when you last opened your bowels.
  keywords:
    - $constipated & $vomit
    - cant/not pass/passing/passed/break wind/gas
    - cant fart
    - bowel + obstruction/blockage/blocked
    - $constipated + $severe + $pain/cramp
    - $belly + $swollen/distended + hard/rigid
    - $belly rock hard
    - $constipated + for/in/over a week
  sources:
    - 'BayCare: Controlling constipation. https://baycare.org/health-library/cancer-care-controlling-constipation'
    - 'Gloucestershire Hospitals NHS Foundation Trust: Feeling sick (nausea) and vomiting. https://gloshospitals.nhs.uk/our-services/services-we-offer/cancer/systemic-anti-cancer-therapies-home/sact-treatment/sact-side-effects-symptom-support/sact-side-effects-feeling-sick-nausea-andor-vomiting'

- id: severe-pain
  sideEffect: Severe pain or an injury
  redFlag: true
  urgency: urgent
  explanation: Pain that is severe, sudden or not controlled needs assessing today. So does a fall or a knock to the head, because treatment can weaken bones and make bleeding more likely.
  behaviour:
    - Keep still in the most comfortable position.
    - Tell them where it hurts, when it began and what you have had for it.
    - Call the emergency services if you hit your head or cannot get up.
  keywords:
    - $pain + =severe/excruciating/unbearable/agonising/agonizing/extreme/worst/screaming/uncontrolled
    - in agony
    - doubled/doubling over/up + $pain
    - $belly + $severe/$sudden/sharp + $pain/cramp
    - $belly + agony/excruciating
    - hit/banged/bumped/knocked/cracked head
    - =fell/fallen down/over
    - had a fall
    - =fell/fallen/slipped + $pain/stairs/floor/shower/hip ! hair/nail
    - broken/broke/fractured ... $arm/$leg/hip/wrist/rib/bone/ankle
    - need/call ambulance
    - this/its/is/medical emergency
    - $pain + 8/9/10/eight/nine/ten out of 10/ten
    - $pain + 8/9/10 10
    - $pain + nothing helps/helping/touches/touching/works
    - $pain + not touching/controlled
    - crying/screaming/writhing with/in $pain
    - cant bear/stand/take ... $pain
    - so much $pain
    - 999/911/ambulance/=emergency ! number/contact/if ?
    - cant/not put/bear weight on
    - slipped/tripped/=fell + ice/kerb/curb/bath/pavement/landed
    - heard ... crack/snap
    - $pain + cant move/stand/walk + $sudden/hip
    - $pain + =terrible/horrendous/horrific + $belly/side/rib/hip/bone
  sources:
    - 'Leeds Teaching Hospitals NHS Trust: Unwell after treatment. https://leedsth.nhs.uk/services/leeds-cancer-centre/diagnostic-treatment-services/chemotherapy-and-immunotherapy/unwell-after-treatment'
    - 'Royal Surrey NHS Foundation Trust: Oncology Treatment Hotline. https://royalsurrey.nhs.uk/cc-treatment-hotline'
    - 'Greene County, Georgia: Recognizing a medical emergency. https://www.greenecountyga.gov/257/Recognizing-a-Medical-Emergency'

- id: suicidal-thoughts
  sideEffect: Thoughts of suicide or self-harm
  redFlag: true
  urgency: urgent
  showsCrisisLine: true
  explanation: 'Thank you for saying it. Living with cancer can feel unbearable at times, and these thoughts are nothing to be ashamed of. They can ease with support. Please talk to someone now: your team or a crisis line will listen, at any hour.'
  behaviour:
    - Tell someone you trust, and ask them to stay with you.
    - Put anything you could hurt yourself with out of reach, and avoid alcohol.
    - Call the emergency services if you feel you might act on the thoughts.
  keywords:
    - suicide/suicidal/unalive/kms
    - kill/hang/harm/hurt/cut/top/drown/off $oneself ! shaving/accidentally/cooking/gardening/exercising
    - self harm/harming
    - selfharm
    - end it all
    - =end/=ending it/things/everything ! of
    - =end/=ending/take/taking ... my/her/his/own life ! over/back
    - want/wanna/wish/ready/rather/deserve/prefer die/dead
    - wish ... dead/die/died
    - let me die
    - better off dead/gone
    - better/easier/happier ... without me
    - better/easier/happier ... if ... gone/dead/died/here/around
    - not want/wanna ... live/alive/exist/living ! with/in
    - not want/wanna be here/around
    - not want/wanna wake up ! sweat/night/early
    - not want/wanna go/carry on ! holiday/with/tamoxifen
    - no/not/whats/what ... point/reason/purpose ... living/live/life/alive/anymore/anything
    - no/not/whats/what ... point/reason ... going/carrying/go/carry on
    - no/not/cant see ... point anymore
    - life ... not/no ... worth
    - not worth living
    - life pointless/meaningless
    - nothing ... live for
    - lost/no will to live
    - cant go/carry on ! holiday/walks/trip/the/a
    - not think can go/carry on
    - cant do/take/bear this/it anymore
    - cant take anymore
    - sleep + never/not wake up
    - wish/hope/pray ... never/not/wont wake
    - sleep forever
    - want/wish ... disappear/vanish ! it/they/would
    - want it/everything/this all/to end/over
    - want it all to stop
    - tired/sick/enough/done of/with living/life/alive
    - tired/sick of being alive
    - give/given/giving up on life/living/everything
    - im/am/being/feel ... burden
    - nobody/noone/one would miss/care/notice
    - no way out
    - dark thoughts
    - thoughts of death/dying
    - think/thinking/thoughts ... not being here/around/alive
    - do/doing something stupid/silly
    - never been born
    - rather not be here/alive
    - wish ... not here/alive/around
    - not ... safe with/from $oneself
    - not care if ... die/live
    - =want/=wanna out
    - not/cant/no see future
    - no future
    - drive/driving/crash/crashing/swerve/swerving ... into/off ... wall/tree/bridge/cliff/road/traffic/lorry/truck
    - crash/crashing car + think/purpose/want
    - walk/walking into ... sea/traffic/river
    - been/started/start/keep =cutting ! down/out/back/up/hair
    - =die/=dying/=dead/=death/=alive ! $afraid/battery/phone/laptop/hair/cat/dog/plant/car/not want/skin/cells ?
    - whats/what the point ! of/in
    - no point ! of/in
    - why bother/continue/carry + living/anymore/on
    - had enough + everything/life/all/anymore
    - if ... not here/around/alive ! appointment/delivery
    - cancer ... would/will/just ... take/kill/finish me + wish/hope/want/let
    - wish ... cancer/it/god ... take/kill/finish/killed/taken me
    - not/never wake up again
    - cant keep going/living
    - cant live like/with this
    - cant face ... another day
    - cant face living/life
    - =ready/want/wanna to give up ! $therapy/$medicine/smoking/work/sugar/meat/alcohol
    - stop existing
    - want ... be gone
    - no/not ... reason to stay/be
    - join + late/dead + husband/wife/mum/mother
    - euthanasia/dignitas
    - assisted dying
    - put ... out of misery
    - make it all stop
    - not be missed
    - not trust $oneself
    - keep $oneself safe ! infection/germ/covid/how
    - not ... keep $oneself safe
    - no/not ... reason/point ... keep/keeping going/fighting/trying
    - wish ... not/never survived/woken/born/lived/exist
    - anyone/anybody/nobody/noone + notice/care/miss + gone/died/dead/disappeared
    - if i gone/dead/died/disappeared ! $afraid
    - end/stop/over/sleep/escape + permanently/forever ! hair/period
    - end/stop/over + for good ! hair/period
    - want ... peace + forever/final/ever
    - not want/wanna do this anymore
    - not want ... be here/around/alive
    - rather not wake/exist/live
    - rather be gone
    - fantasise/fantasize + dying/death/disappearing
    - life is over + want/might
    - not see ... way through/forward/out
    - cant see ... way through/forward/out
    - lost all hope
    - finish it/things/myself + all/tonight/want/think/off ! chemo/treatment/dinner/meal
    - do away with $oneself
    - do $oneself in/harm
    - burning/burn/hit/hitting/starve/starving $oneself + purpose/deliberately/urge/want/again
    - urge + cut/harm/jump/hurt
    - world/they/family/kids ... better off
    - want ... not exist/wake/live
    - not want ... life anymore
    - not/no ... wish/will/desire ... live
    - hate being alive
    - done with/fighting ... everything/life/all
    - tired of fighting + give/go/stop/end
    - nothing left + me/live/for
  sources:
    - 'nidirect: Mental health emergency, if you’re in crisis or despair. https://nidirect.gov.uk/node/2219'
    - 'Hertfordshire Partnership University NHS Foundation Trust: Don’t struggle alone. https://www.hpft.nhs.uk/news/don-t-struggle-alone-change-the-narrative-on-suicide/'
