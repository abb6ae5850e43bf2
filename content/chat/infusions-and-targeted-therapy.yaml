- id: bone-pain
  sideEffect: Bone aches after injections
  therapyTags: [chemotherapy]
  linkedSideEffects: [joint_pain]
  explanation: Injections that boost white blood cells make your bone marrow work hard. That can bring a deep ache in the hips, back, arms or legs, which usually eases within days of the last injection.
  selfHelp:
    - Change position often and move about gently.
    - Support your hips and knees with pillows.
    - Check your temperature, as infection can ache too.
  homeRemedies:
    - Soak in a warm bath.
    - Hold a wrapped heat pack on the ache, away from numb or treated skin.
    - Listen to a relaxation session while you rest.
  behaviour:
    - Plan quiet days after your injections.
    - Note when the ache starts and ends.
    - Ask your team for a pain plan before the next cycle.
  callTeamIf:
    - The pain stops you sleeping or moving about.
    - It carries on after the injections have finished.
    - You have pain under your left ribs or at the tip of your left shoulder.
  followUp:
    question: How bad is the ache?
    answers:
      - label: I can manage
        redFlagTopicId: null
      - label: It is severe
        redFlagTopicId: severe-pain
      - label: It is in my back and getting worse
        redFlagTopicId: back-pain
  keywords:
    - bone + $pain ! infusion/drip/drug/strengthener/health/density !! joint/muscle
    - bone/hip/pelvis/femur/$leg/$back + $pain & $growth_factor
    - $pain & neulasta/filgrastim/pegfilgrastim/neupogen/zarzio/onpro/gcsf/csf
    - $pain + after/from/since ... $growth_factor !! vaccine/flu/covid/cortisone/prolia/xgeva/denosumab/phesgo/herceptin/lupron/zoladex
    - white ... injection/jab/shot/booster + $pain
    - $growth_factor + pelvis/hip/thigh/marrow/bones/skeleton + $pain/pulsing/deep
    - marrow + $pain
    - growth factor + $pain
    - bony + $pain
    - =bones + bruised/squeezed/crushed/deep
    - $pain/pound/throb + growth factor
    - $growth_factor + counts/immune/white/boost + $pain
    - $pain & udenyca/fulphila/granix/zarxio/ziextenzo/nyvepria/nivestym/rolvedon/stimufend/fylnetra/releuko/accofil/lonquex/pelgraz/injector
    - bone/hip/pelvis/femur/marrow/$leg & neulasta/filgrastim/pegfilgrastim/neupogen/zarzio/onpro/gcsf/csf
    - bone/hip/femur/$leg & udenyca/fulphila/granix/zarxio/ziextenzo/nyvepria/nivestym/rolvedon/stimufend/fylnetra/releuko/accofil/lonquex/pelgraz/injector
    - =bones/=hips/pelvis/marrow + $growth_factor !! cortisone/$steroid/prolia/xgeva/denosumab/osteoporosis/lupron/zoladex
    - marrow + pulsing/working/throb/feel
  sources:
    - 'Macmillan Cancer Support: G-CSF. https://www.macmillan.org.uk/information-and-support/treating/supportive-and-other-treatments/supportive-therapies/g-csf.html'

- id: steroid-restlessness
  sideEffect: Restlessness on steroids
  therapyTags: [chemotherapy]
  linkedSideEffects: [sleep_disorders, anxiety]
  explanation: Steroids given around chemotherapy can leave you wide awake, hungry, flushed or on edge. A dip in mood and energy often follows. Both usually pass in a few days.
  selfHelp:
    - Spend the extra energy on a gentle walk.
    - Leave out coffee and cola on these days.
    - Write racing thoughts down before bed.
  homeRemedies:
    - Have a warm bath or shower in the evening.
    - Make a warm, milky drink.
    - Breathe out slowly, a little longer than you breathe in.
  behaviour:
    - Ask your team whether the timing could suit your sleep better, and change nothing by yourself.
    - Let people at home know you may be snappy.
    - Keep the days afterwards free for rest.
  callTeamIf:
    - You hardly sleep for several nights.
    - Your mood is very high or very low.
    - You are very thirsty or passing a lot of urine.
  followUp:
    question: How are you feeling in yourself?
    answers:
      - label: Restless, but myself
        redFlagTopicId: null
      - label: Confused, or seeing things
        redFlagTopicId: sepsis-signs
      - label: Extremely thirsty
        redFlagTopicId: extreme-thirst
      - label: I have thoughts of harming myself
        redFlagTopicId: suicidal-thoughts
  keywords:
    - $steroid/decadron/medrol/methylprednisolone/corticosteroid ! cream/ointment/inhaler/drops/topical !! $rash/$itchy/nausea/neuropathy/osteoporosis
    - =wired/jittery/hyper/restless/restlessness/agitated !! anxious/anxiety/panic/depression/thyroid/acid/$dizzy
    - $steroid & awake/buzzing/insomnia/manic/jumpy/crash/bouncing/rage/irritable/night
    - $steroid & cant/not/no sleep
    - $steroid & keep/kept/wide ... awake/up
    - $steroid & up all night
    - cant/wont sit/keep/stay still !! nerves/anxiety/anxious/panic/worry
    - bouncing off ... walls !! anxiety/anxious/panic
    - buzzing + chemo/night/awake
    - $steroid + cleaning/hoovering/ceiling/rocket/caffeine/espresso/coffees/racing/revved/amped/speeding/pacing/fidgety/energy
    - fidgety/revved/=amped
    - buzzing/manic/wired/hyper + premeds/$steroid/tablets/energy
    - $steroid & jitters/restless/talkative/climbing/twitchy/=high/edgy/anxious ! sugar/glucose
    - $steroid & cant sit/settle/relax/stop
    - decadron & awake/buzz/insomnia/sleep/sleepless/manic/jumpy/crash/antsy/wired/night/energy
    - $steroid & antsy/sleepless/=flying/comedown/rollercoaster/ravenous/hungry/weepy/moody/=angry
    - $steroid & roller coaster
    - $steroid & crawl/jump out of skin
    - $steroid & brain/mind ... shut/switch/turn off/down
    - come/coming down ... $steroid/decadron
    - burst/surge/rush of energy + $therapy/$steroid
    - talk/talking mile a minute
    - $steroid/decadron & awake/up till/until
  sources:
    - 'Macmillan Cancer Support: Steroids. https://www.macmillan.org.uk/cancer-information-and-support/treatments-and-drugs/steroids'
    - 'Cancer Research UK: Difficulty sleeping (insomnia). https://www.cancerresearchuk.org/about-cancer/coping/physically/difficulty-sleeping'

- id: heart-strain
  sideEffect: Looking after your heart
  therapyTags: [targeted, chemotherapy, aftercare]
  linkedSideEffects: [fatigue]
  explanation: A few treatments can weaken the heart’s pumping, which is why you may have regular heart scans. Most people have no trouble, and changes found early often recover.
  selfHelp:
    - Walk most days at a pace that lets you talk.
    - Build meals around vegetables, pulses and wholegrains.
    - Know your usual weight, so you notice a quick rise.
  homeRemedies:
    - Season with herbs, garlic and lemon instead of salt.
    - Cook with olive or rapeseed oil.
    - Unwind with a few minutes of slow breathing.
  behaviour:
    - Go to every heart scan.
    - Have your blood pressure checked.
    - If you smoke, ask for support to stop.
  callTeamIf:
    - You are more breathless on stairs or lying flat.
    - Your ankles swell or your weight rises quickly.
    - Your heart races or skips.
  followUp:
    question: Do you have any of these now?
    answers:
      - label: No, none of them
        redFlagTopicId: null
      - label: Palpitations or swollen ankles
        redFlagTopicId: heart-symptoms
      - label: New breathlessness
        redFlagTopicId: cough-or-breathlessness
      - label: Chest pain or pressure
        redFlagTopicId: chest-pain
  keywords:
    - heart + damage/scan/function/check/affect/health/strain/protect/problem/weak/weaken/muscle/monitor/failure/harm/test/bad/valve/disease/issue ! anxiety/fine
    - heart + $afraid
    - heart & $cancer_drug/$therapy ! fine/break/broke
    - echo/echocardiogram/muga/cardiotoxicity/cardiac/lvef
    - ejection fraction
    - heart ! break/broke/broken/heavy/emotionally/take/knocked/hole/love/soul/bottom/bless ?
    - heart + safe/toxic/weaker/pump/pumping/effect/risk/hard + $cancer_drug/$therapy
    - cardiologist/cardiomyopathy/cardio + $cancer_drug/$therapy/oncology
    - cardio oncologist/oncologists/oncology
    - $heart + look/looking after
    - pump/pumping function
    - ecg/ekg/=ef/troponin/=bnp/=qt/=qtc/aortic/ventricle/cardiotoxic/cardiovascular
    - might/could/will/can hurt heart
    - mitral/tricuspid/ventricular/myocardial/pericardial/coronary/cardiomyopathy
    - cardiologist/cardiology/cholesterol/triglycerides/hypertension ?
    - heart healthy
  sources:
    - 'Macmillan Cancer Support: Effects on the heart. https://www.macmillan.org.uk/information-and-support/breast-cancer/coping/side-effects-and-symptoms/late-effects-of-breast-cancer-treatment/effects-on-the-heart.html'
    - 'American College of Cardiology: Breast cancer and your heart, signs and symptoms. https://www.cardiosmart.org/topics/cancer-treatment-and-your-heart/breast-cancer-and-your-heart/signs-and-symptoms'

- id: infusion-reactions
  sideEffect: Preparing for infusion reactions
  therapyTags: [targeted, chemotherapy]
  linkedSideEffects: [anxiety]
  explanation: Some people react to a drip with flushing, itching, chills or backache, most often during the first or second treatment. Your nurses watch for this and can act at once. A reaction can also start later at home.
  selfHelp:
    - Tell your nurse the moment anything feels odd.
    - Mention every allergy and past reaction beforehand.
    - Keep the call bell within reach.
  homeRemedies:
    - Have a light meal and a drink before you go.
    - Wear layers you can slip on and off.
    - Bring music or a relaxation session for the wait.
  behaviour:
    - Allow extra time for your first infusions.
    - Arrange for someone to bring you home.
    - Ask which signs to watch for that evening.
  callTeamIf:
    - A rash, flushing or chills start after you get home.
    - The place where the drip went in is sore, red or swollen.
    - You feel unwell in any way after an infusion.
  followUp:
    question: Are you having a reaction now?
    answers:
      - label: No, I want to be prepared
        redFlagTopicId: null
      - label: Chills, flushing or feeling unwell
        redFlagTopicId: chills
      - label: Swelling, wheezing or feeling faint
        redFlagTopicId: severe-allergy
  keywords:
    - reaction/react/allergic + infusion/drip/chemo/$cancer_drug
    - flushed/flushing/$itchy/$hot/funny + during ... infusion/drip/chemo/carbo ! tub
    - =hypersensitivity/=desensitization/=desensitisation
    - $afraid/if/chance/risk/prevent + react/reaction/allergic + infusion/drip/chemo/chair/$cancer_drug
    - slow/slowed/stop/stopped/paused + drip/infusion + flushed/$itchy/react/reaction/$red
    - premeds/premedication
    - drip/infusion + slowly/slower + watch/first/why
    - reaction/react/allergic/allergy + $infusion/cycle/session
    - during/while/as/in $infusion + flushed/$red/$hot/$itchy/$odd/pink/tickly
    - during/while/as ... $infusion + watch/expect/happen/look/feel/effects/tell
    - =during $cancer_drug + flushed/$red/$hot/$itchy/$odd/pink
    - =slowed/=paused ... drip/infusion
    - =reaction/=reactions/react/allergy/allergic ?
    - allergy + $cancer_drug/$therapy
    - =during ... $infusion
    - while + hooked up
    - while ... $infusion + going/running/runs
    - watch/monitor/observe me + $infusion
    - flushed/flushing/$itchy/react/reaction & they/nurse/nurses =stopped/=paused/=slowed
    - flushed/flushing/$itchy/$red/$hot + minutes into
    - flushed/pink/$itchy/$red/$hot + while $cancer_drug/chemo running/going
    - =reacted/=reaction + round/first/second/last
    - no/not reaction/react + $infusion/$cancer_drug/chemo
    - observation/=vitals/=observed + $infusion/$cancer_drug/chemo
    - first/never ... infusion & expect/prepare
    - reaction/react/allergic + first/loading/next/second dose
    - flushed/flushing/$itchy/pink/sensitive + mid/first/each/every/last/next infusion/drip
    - prepare/prep/ready + for ... infusion
  sources:
    - 'American Cancer Society: Infusion or immune reactions. https://www.cancer.org/cancer/managing-cancer/side-effects/infusion-immune-reactions/what-are-infusion-immune-reactions.html'

- id: high-blood-sugar
  sideEffect: Raised blood sugar
  therapyTags: [targeted, chemotherapy]
  linkedSideEffects: [weight_gain]
  explanation: Steroids and some targeted treatments can raise blood sugar, even if you do not have diabetes. Your team checks for it with blood tests and will tell you if you need to test at home.
  selfHelp:
    - Choose water over juice and sweet drinks.
    - Have wholegrains and pulses in place of white bread and sweets.
    - Spread starchy food evenly through the day.
  homeRemedies:
    - Stroll for ten minutes after meals.
    - Flavour water with cucumber or mint.
    - Snack on nuts or plain yoghurt.
  behaviour:
    - Keep a record of any readings you were asked for.
    - If you have diabetes, tell that team about your cancer treatment.
    - Ask for a dietitian before cutting out foods.
  callTeamIf:
    - Your readings are above the limit your team set.
    - You are thirstier or passing more urine.
    - Your sight is blurred. If you become drowsy or confused, call the emergency services.
  followUp:
    question: How do you feel?
    answers:
      - label: Much as usual
        redFlagTopicId: null
      - label: Very thirsty, or passing lots of urine
        redFlagTopicId: extreme-thirst
      - label: Confused or very drowsy
        redFlagTopicId: sepsis-signs
  keywords:
    - blood sugar/glucose
    - glucose/diabetes/diabetic/hyperglycaemia/hyperglycemia/prediabetes ! neuropathy
    - sugar + high/level/raised/up/spike/reading
    - =sugars + high/up/raised/creeping/running/higher/control/down/spike/elevated/stable
    - sugar/glucose + $steroid/piqray/alpelisib + up/high/raised/higher/spike
    - hba/prediabetic
    - a/hba 1 c
    - =sugars ?
    - cgm/glucometer/insulin/dexcom/=libre
    - type 2/two ! bipolar/herpes ?
    - piqray/alpelisib + levels/numbers/readings
    - =sugar + steady/stable/control/check/test/result/borderline/down ! recipe/cake/tea
    - finger + prick/fingerstick ! thorn/garden
    - diabetes/diabetic/glucose/hyperglycaemia/hyperglycemia/=sugars & $steroid/decadron
    - fasting sugar/glucose/number/level/reading
    - sugar/glucose $number ! cup/spoon/teaspoon/tablespoon/gram
    - glucose + high/level/raised/elevated/up/spike/reading/labs
    - type 2/two diabetes/diabetic
    - morning =readings !! pressure/$temperature
  sources:
    - 'The Breast: A multidisciplinary approach to optimizing care of patients treated with alpelisib. https://pmc.ncbi.nlm.nih.gov/articles/PMC8749445'

- id: thyroid-changes
  sideEffect: Thyroid changes
  therapyTags: [targeted]
  linkedSideEffects: [fatigue]
  explanation: Immunotherapy can make the thyroid gland slow down or speed up, even months later. You might feel cold and sluggish, or hot and shaky. A blood test shows it, and it can be treated.
  selfHelp:
    - Note changes in your energy, weight and bowels.
    - Pace your day while you wait for results.
    - Avoid kelp and other iodine products unless your team agrees.
  homeRemedies:
    - Dress in layers to suit your temperature.
    - Moisturise dry skin after washing.
    - Have porridge or prunes if your bowels are slow.
  behaviour:
    - Keep your blood test appointments.
    - Carry your immunotherapy alert card.
    - Tell your team about any supplements, as some affect the test.
  callTeamIf:
    - You feel unusually cold, hot or tired.
    - Your weight changes for no clear reason.
    - The front of your neck is swollen or tender.
  followUp:
    question: Do you have any of these?
    answers:
      - label: No, none of them
        redFlagTopicId: null
      - label: A racing or uneven heartbeat
        redFlagTopicId: heart-symptoms
      - label: Severe weakness or a lasting headache
        redFlagTopicId: severe-weakness
  keywords:
    - thyroid/hypothyroid/hyperthyroid/hypothyroidism/hyperthyroidism/tsh/underactive/overactive ! bladder/brain/mind/imagination/cancer
    - thyroid/hypothyroid/hypothyroidism + $tired/cold/low/level/slow/underactive/overactive/problem/issue/damage ! normal/fine
    - cold + sluggish/always & $immunotherapy
    - thyroid/tsh + $immunotherapy/bloods/test/off/sluggish/gland/high/elevated ! normal/fine
    - thyroxine
    - t 3/4 + level/low/high/bloods
    - gland + neck + sluggish/slow/underactive
    - hashimotos/hashimoto/thyroiditis/goitre/goiter
    - feel the cold & $immunotherapy
    - =graves disease
    - cold intolerance/intolerant
    - sensitive/intolerant to =cold ! $tooth/$hands_or_feet/$mouth ?
    - =hypo !! sugar/glucose/diabetes/diabetic/insulin
  sources:
    - 'Society for Immunotherapy of Cancer: Side effects. https://www.sitcancer.org/connectedold/p/patient/resources/side-effects'

- id: flu-like-symptoms
  sideEffect: Aches after an infusion
  therapyTags: [targeted]
  linkedSideEffects: [joint_pain, fatigue]
  explanation: Bone-strengthening drips and some antibody treatments can leave you achy for a day or two, mostly the first time. An infection can feel just the same, so a temperature, chills or feeling ill always needs a call.
  selfHelp:
    - Check your temperature before anything else.
    - Drink a little more than usual.
    - Rest, and get up to stretch now and then.
  homeRemedies:
    - Ease aching muscles in a warm bath.
    - Have a bowl of soup or a hot drink.
    - Settle under a light blanket with a pillow beneath your knees.
  behaviour:
    - Keep the day after an infusion free.
    - Ask someone to check in on you.
    - Speak to your team before using cold or pain remedies, as they can hide a fever.
  callTeamIf:
    - Your temperature is 37.5 °C (99.5 °F) or more, or below 36 °C (96.8 °F), or you are shivery.
    - You have had chemotherapy in the last six weeks.
    - The aches last more than three days.
  followUp:
    question: Is it more than aching?
    answers:
      - label: No, and my temperature is normal
        redFlagTopicId: null
      - label: I have a temperature
        redFlagTopicId: fever
      - label: I am shivery, feel ill or had chemotherapy lately
        redFlagTopicId: chills
  keywords:
    - flu/fluey/fluish & $bone_infusion
    - flu/fluey/fluish + $pain & $bone_infusion
    - $pain + after/since/from ... $bone_infusion
    - $pain all over & $bone_infusion
    - hit by bus/truck & $bone_infusion
    - flu/fluey/fluish + bone infusion/drip
    - achy/achey/$pain/fluey/grotty + day/days after + $bone_infusion/prolia
    - achy/achey/fluey + bone strengthener/strengthening
    - flu/fluey/fluish + after ... $therapy/jab/drip
    - like ... flu/virus + $pain/$therapy
    - acute phase
    - post $bone_infusion + $pain
    - like a =cold + without/after
    - grotty/coldy + achy/achey
    - flu/fluey/fluish & bone strengthener/injection/jab/drug
    - ache/achy/achey/achier/sore & zometa/zoledronic/zoledronate/reclast/aclasta/pamidronate/aredia/bisphosphonate/denosumab/xgeva/prolia ! $mouth/$throat/$tooth/jaw
    - ache/achy/achey/achier/soreness + herceptin/trastuzumab/phesgo/perjeta/pertuzumab/kanjinti/ogivri/trazimera/herzuma/ontruzant/antibody
    - muscle/body/=bones + $pain & zometa/zoledronic/zoledronate/reclast/aclasta/pamidronate/aredia/bisphosphonate/denosumab/xgeva/prolia
    - muscle/body + $pain + herceptin/trastuzumab/phesgo/perjeta/pertuzumab/kanjinti/ogivri/trazimera/herzuma/ontruzant/antibody
    - $pain/$stiff + after ... zometa/zoledronic/zoledronate/reclast/aclasta/pamidronate/aredia/bisphosphonate/denosumab/xgeva/prolia
    - $pain & bone infusion/drip/iv/drug/strengthener
    - after ... bone strengthening/strengthener/infusion/drip
    - infusion leave/leaves/left/make/makes/made ... achy/achey/ache/sore
  sources:
    - 'University Hospitals Birmingham NHS Foundation Trust: Acute Oncology Service. https://www.uhb.nhs.uk/services/cancer/patients-and-visitors/acute-oncology-service-aos'
    - 'American Cancer Society: Infusion or immune reactions. https://www.cancer.org/cancer/managing-cancer/side-effects/infusion-immune-reactions/what-are-infusion-immune-reactions.html'
