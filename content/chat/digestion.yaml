- id: nausea
  sideEffect: Nausea
  therapyTags: [chemotherapy, targeted]
  profileSideEffect: nausea
  linkedSideEffects: [nausea, anxiety]
  explanation: Feeling sick is common in the hours and days after treatment, and worry or smells can set it off too. It is easier to prevent than to settle, so tell your team early. They have several ways to help.
  selfHelp:
    - Eat a few mouthfuls every two or three hours, as an empty stomach makes it worse.
    - Choose plain, cool food such as toast, rice or yoghurt.
    - Sip drinks between meals instead of with them.
  homeRemedies:
    - Steep a few slices of fresh ginger in hot water and sip it slowly.
    - Keep dry crackers by the bed to nibble before you get up.
    - Suck an ice lolly or a peppermint.
  behaviour:
    - Stay sitting up for an hour after eating.
    - Open a window, and let someone else cook if you can.
    - Note when the sickness comes, so your team can see the pattern.
  callTeamIf:
    - You still feel sick despite what your team gave you.
    - You are eating or drinking much less than usual.
    - You cannot keep your usual medicines down.
  followUp:
    question: Are you able to drink?
    answers:
      - label: Yes, drinks stay down
        redFlagTopicId: null
      - label: I have been sick twice or more today
        redFlagTopicId: repeated-vomiting
      - label: I can hardly drink
        redFlagTopicId: dehydration
  keywords:
    - nausea/nauseous/nauseated/nautious/queasy/queasiness/bilious/retching/heaving/gagging/gaggy/cinv
    - =sick/sickly/sicky/=sickness/sicker ! $vomit/worry/worrying
    - feel/felt sick/sickly
    - sick to stomach
    - want/wanna/going/about/might/could/need/urge/gonna $vomit
    - feel like $vomit
    - $belly + churning/turning/unsettled/upset/rolling/funny/flipping
    - seasick/carsick
    - green around/round/at/about gills
    - turn/turns/turning stomach
    - pukey/vomity/icky/yucky/queazy/squeamish
    - =might/=could/nearly/almost $vomit
    - funny/dodgy/uneasy + $belly
    - $belly =off ! off and on
    - =off in $belly
    - $belly + somersaults/cartwheels/backflips/knots/sour/queasy/lurching
    - morning/motion/sea/car/travel sick/sickness
    - smell + sick/heave/gag/retch/nausea
    - hungover/hangover
    - feel/felt green
    - $belly + turns/flips/heaves/roiling/swirling/wobbly/iffy/delicate/washing
    - smell/thought/sight + turns/turn + $belly
    - verge/edge/brink of $vomit
    - waves of sickness
    - bleurgh/bleugh/nauseating/urpy/barfy/qualmish
    - keep gagging
    - $belly + ferry/boat/sea/swirly/rolls/churny
    - nausea/nauseous/nauseated/queasy + severe/extreme/constant/overwhelming/terrible/horrible/mild/slight/bad/waves/worse
    - nausea/nauseous/nauseated/queasy + persistent/chronic/intense/awful/daily/morning/woke/wake/control/ease/manage/bout/make/made/cause ! nausea $medicine/patch
    - feel/felt nauseous/nauseated/queasy/pukey
    - feeling/sensation/urge of/to $vomit
    - felt like $vomit
    - shaky/nervous/sensitive/irritated $belly
    - bother/bothers/irritate/upsets my $belly
    - saltines ?
    - ginger ale/tea/chews/candy/biscuits ?
    - nausea/nauseous/nauseated/queasy + $vomit
    - food/meal/lunch/dinner/it not agree/sit with/well ! doctor/oncologist/decision ?
    - nauseousness
  sources:
    - 'National Cancer Institute: Nausea and vomiting. https://www.cancer.gov/about-cancer/treatment/side-effects/nausea-vomiting'
    - 'Gloucestershire Hospitals NHS Foundation Trust: Feeling sick (nausea) and vomiting. https://gloshospitals.nhs.uk/our-services/services-we-offer/cancer/systemic-anti-cancer-therapies-home/sact-treatment/sact-side-effects-symptom-support/sact-side-effects-feeling-sick-nausea-andor-vomiting'

- id: vomiting
  sideEffect: Being sick (once)
  therapyTags: [chemotherapy, targeted]
  linkedSideEffects: [nausea]
  explanation: Treatment can trigger the part of the brain that makes you sick. If it has happened once and you can drink, you can usually look after yourself at home. Twice or more in a day needs a call to your team.
  selfHelp:
    - Let your stomach settle, then start with a sip of water every few minutes.
    - When drinks stay down, move on to toast, crackers or plain rice.
    - Rinse your mouth with water afterwards, and wait a while before brushing.
  homeRemedies:
    - Suck ice chips if sipping feels like too much.
    - Sip clear broth to replace some salt.
    - Lay a cool, damp flannel on your forehead or neck.
  behaviour:
    - Rest propped up or on your side.
    - Count how often you are sick and how often you pass urine.
    - Ask your team what to do if you were sick soon after a medicine.
  callTeamIf:
    - You are sick twice or more in 24 hours.
    - You pass less urine than usual.
    - You are also constipated or have tummy pain.
  followUp:
    question: How have the last 24 hours been?
    answers:
      - label: Sick once, and I can drink
        redFlagTopicId: null
      - label: Sick twice or more
        redFlagTopicId: repeated-vomiting
      - label: I cannot keep drinks down
        redFlagTopicId: dehydration
      - label: There was blood, or it looked like coffee grounds
        redFlagTopicId: coughing-or-vomiting-blood
  keywords:
    - $vomit
    - $vomit + once
    - sick once
    - breakfast/lunch/dinner/food came ... up
    - brought/bring up ... breakfast/lunch/dinner/food/tea/meal
    - lost my breakfast/lunch/dinner
    - breakfast/lunch/dinner/tea/supper + reappeared/reappearance
    - tossed ... cookies
    - brought/bring/bringing breakfast/lunch/dinner/food/tea/meal/supper up
    - lost my supper
    - dry heave/heaving/heaves
    - breakfast/lunch/dinner/supper/meal + came/come back
    - bout/episode of sickness
    - breakfast/lunch/dinner/supper not stay
    - it/everything/shake/drink/coffee came/comes back up
    - brought/spit/spat up + little/bit/small/once ! $blood
    - ralphed/yakked/upchucked
    - $vomit + one time
    - throw/threw/puke your guts
    - not $vomit again
    - =brought it up ! doctor/oncologist/onc/nurse/with
  sources:
    - 'St George’s University Hospitals NHS Foundation Trust: Feeling sick or being sick. https://www.stgeorges.nhs.uk/aos/patients/side-effects/feeling-sick-or-being-sick/'
    - 'National Cancer Institute: Nausea and vomiting. https://www.cancer.gov/about-cancer/treatment/side-effects/nausea-vomiting'

- id: diarrhoea
  sideEffect: Diarrhoea
  therapyTags: [chemotherapy, targeted]
  profileSideEffect: diarrhoea
  linkedSideEffects: [diarrhoea]
  explanation: Chemotherapy and some targeted treatments irritate the lining of the bowel. The main risk is losing too much water and salt. With immunotherapy, any diarrhoea needs a call straight away.
  selfHelp:
    - Drink a glass of something after every loose stool.
    - Eat small, plain meals such as white rice, pasta or toast.
    - Leave out fried, spicy and high-fibre food until it settles.
  homeRemedies:
    - Eat a ripe banana or some stewed apple.
    - Sip salty broth at room temperature.
    - Wash with warm water and pat dry to protect sore skin.
  behaviour:
    - Give coffee, alcohol and sugar-free sweets a miss for now.
    - Keep a tally of how many times you go each day.
    - Wash your hands well and keep a towel just for you.
  callTeamIf:
    - You have four or more loose stools in 24 hours.
    - It lasts longer than a day, or wakes you at night.
    - You see blood, have a temperature or have had immunotherapy.
  followUp:
    question: How many loose stools have you had in 24 hours?
    answers:
      - label: Up to three
        redFlagTopicId: null
      - label: Four or more
        redFlagTopicId: severe-diarrhoea
      - label: Any, with blood or after immunotherapy
        redFlagTopicId: severe-diarrhoea
  keywords:
    - $diarrhoea
    - upset/dodgy/runny tummy/bowel/gut
    - running/rushing/dashing to $toilet ! $urine
    - $stool + soft/sloppy/mushy/urgent
    - $stool + frequent/frequently/often/squirting ! less/not !! constipated/constipation
    - $stool more/lot/loads !! constipated/constipation
    - keep/more/lots ... $stool ! moving/regular/soft/hard !! constipated/constipation
    - delhi belly
    - =loose + $belly/$toilet
    - cant ... far from $toilet
    - near/close ... $toilet
    - the =runs
    - $belly running/runny
    - $belly/$stool + looser/loose/runny/sloppy
    - gippy/gyppy/jippy $belly
    - dash/sprint/rush/run + $toilet + after eating/meals/food
    - =runs + $twice_or_more
    - food/everything/it goes/going/runs/went straight/right through
    - $stool + splattery/unformed/quick/fast/splashy
    - $stool not formed/solid/firm
    - firm/bind/thicken ... $stool/$oneself
    - $stool + softer/looser/runnier/faster
    - bind/binds ... up
    - loose/watery/runny/soft/liquid/mushy movement/movements/bms
    - $stool + pudding/sloppier/mushier/explosive/urgency/liquidy/sudden
    - $stool + firm ... up
    - not ... formed/solid $stool
    - =shits/=shitting/=sharted/=ibs ?
    - the big d
    - $toilet + little/no/without warning ! $urine/bladder
    - $diarrhoea + mild/bad/terrible/horrible/occasional/some/bout/daily/eating/cause/give/gave/battle/manage/control/awful/episode
    - gi/gastrointestinal/gastro/intestinal problem/issue/upset/trouble/distress/symptom ?
  sources:
    - 'Rogel Cancer Center: Diarrhea. https://www.rogelcancercenter.org/support/symptoms-and-side-effects/cancer-nutrition-services/managing-eating-problems/diarrhea'
    - 'Leeds Teaching Hospitals NHS Trust: Unwell after treatment. https://leedsth.nhs.uk/services/leeds-cancer-centre/diagnostic-treatment-services/chemotherapy-and-immunotherapy/unwell-after-treatment'

- id: constipation
  sideEffect: Constipation
  therapyTags: [chemotherapy, surgery_recovery]
  profileSideEffect: constipation
  linkedSideEffects: [constipation]
  explanation: Medicines for sickness and pain often slow the bowel, and so does moving, eating or drinking less. It is much easier to put right early.
  selfHelp:
    - Drink regularly, aiming for about eight glasses a day unless you have been given a limit.
    - Add fibre a little at a time with oats, fruit, vegetables and beans.
    - Rest your feet on a low stool when you sit on the toilet.
  homeRemedies:
    - Eat a few prunes or a kiwi fruit at breakfast.
    - Start the day with a warm drink.
    - Stroke your tummy in slow clockwise circles, away from any wound.
  behaviour:
    - Walk a little each day, even just around your home.
    - Go as soon as you feel the urge, and try not to strain.
    - Check with your team before using anything from the pharmacy.
  callTeamIf:
    - You have not opened your bowels for two days longer than usual, or three days in all.
    - Your tummy is painful or swollen, or you are being sick.
    - You see blood when you go.
  followUp:
    question: Is anything else going on with it?
    answers:
      - label: No, I am just uncomfortable
        redFlagTopicId: null
      - label: I am being sick, or cannot pass wind
        redFlagTopicId: blocked-bowel
      - label: I have severe tummy pain
        redFlagTopicId: severe-pain
  keywords:
    - $constipated
    - $stool + hard/pellets/=straining/rocks/stuck/sluggish/=droppings/$cannot
    - not been/gone for/in ... days
    - =straining + $toilet
    - cant go + days/$toilet
    - days since ... $stool
    - $stool ?
    - nothing moved/moving/happening/happened + days/$stool/$toilet ! like
    - passing/pushing ... brick/rocks/stones/pebbles/concrete/glass ! $urine
    - =straining/=impaction/obstipation
    - not/no regular + $stool/$toilet
    - $cannot go/going + $toilet
    - not been/gone since
    - not ... $stool + days/week/since ! formed/solid
    - =piles/haemorrhoids/hemorrhoids
    - pellets/=droppings
    - last $stool + days/ago
    - $stool + marbles/bullets/nuggets/pebbles/bricks/concrete/dry/slow/strike/standstill
    - =bound/=stopped/corked up
    - bunged
    - rabbit/sheep + $stool
    - sit/sitting/sat + $toilet + nothing/ages
    - nothing + days + $toilet/$stool
    - cant go ! to/out/on/back/anywhere/swimming/work ?
    - halt/standstill/stopped/slowed/stalled/gridlock + gut/digestion/system/plumbing/insides
    - going/go/been + every second/third/fourth/other/few/2/3/4/three/four days
    - only go/going/been once/twice ... week
    - ages/forever/hours/effort/struggle + on $toilet ! $urine/$diarrhoea
    - not much/lot comes/came/happens + $toilet ! $urine
    - $cannot make/do/use/pass $toilet/$stool
    - nothing doing/happens + $toilet
    - costive/=prunes
    - get/keep things/bowels moving
    - push ... out + $pain/hard/cant/strain ! hair/$breast/implant
    - feel/im/all clogged/blocked/bunged
    - =have/=need to push/strain
    - hard/little + =bits/=balls/pebbles + out/go/pass
    - takes ages/forever to go
    - fibre/fiber/roughage ! broadband/optic ?
    - not regular ! period/cycle/$heart
    - =impacted + $stool
    - im/feel =impacted ! by
    - stops/binds/blocks/backs/plugs/clogs me/you/her up
    - keep/stay/get/be ... regular ! period/exercise/appointment/check/gas ?
    - im/am/still/been irregular ! period/$heart/cycle
    - =irregularity ! period/$heart/cycle/menstrual ?
    - prune juice
    - =having/=had to strain
    - bowl movement/movements
    - hard/dry/infrequent/incomplete/difficult motion/movement/bms
    - urge + nothing ... comes/happens ! $urine/$vomit
    - full of $stool
    - slowed/slow/sluggish/asleep/sleep + intestines/colon/=bowels
    - slowed/slow + $toilet
    - constipated/constipation + severe/terrible/horrible/bad/chronic/mild/make/worse/trouble/cause/suffer/relieve/awful/feel/problem/help
    - nothing comes/came out + $toilet/push ! $urine
    - $cannot/not ... empty/evacuate ... =bowels/=bowel
    - yet/waiting/need to have $stool movement
    - $stool + less frequent/often
    - miralax/senna/senokot/dulcolax/colace/movicol/laxido/metamucil/fybogel/lactulose ?
    - =motion is hard/dry
  sources:
    - 'American Cancer Society: Constipation. https://www.cancer.org/cancer/managing-cancer/side-effects/stool-or-urine-changes/constipation.html'
    - 'Royal Surrey NHS Foundation Trust: Managing the symptoms that affect your eating. https://royalsurrey.nhs.uk/cc-symptoms-and-side-effects'

- id: appetite-loss
  sideEffect: Loss of appetite
  therapyTags: [chemotherapy, targeted]
  profileSideEffect: appetite_loss
  linkedSideEffects: [appetite_loss]
  explanation: Sickness, tiredness, taste changes and worry can all switch hunger off. Your body still needs energy and protein to repair itself, so every small snack counts.
  selfHelp:
    - Eat by the clock, every two or three hours, instead of waiting for hunger.
    - Start with the protein on your plate, such as egg, fish, beans or yoghurt.
    - Stir olive oil, nut butter or cheese into what you already eat.
  homeRemedies:
    - Blend a smoothie when chewing feels like work.
    - Keep small snacks within reach of your chair.
    - Sip a creamy soup from a mug.
  behaviour:
    - Have your main meal at the time of day you feel best.
    - Get a little fresh air before eating.
    - Use a small plate, and eat with company or music.
  callTeamIf:
    - You are losing weight without meaning to.
    - You have eaten almost nothing for a day.
    - Pain or sickness stops you eating.
  followUp:
    question: Are you managing to drink?
    answers:
      - label: Yes, about as usual
        redFlagTopicId: null
      - label: Hardly at all
        redFlagTopicId: dehydration
  keywords:
    - appetite ! huge/bigger/increased
    - no/lost/losing/loss/poor/zero appetite
    - not/never/wont/wouldnt ... hungry
    - no hungry/eat/eating ?
    - off food
    - not feel like eating/food
    - not/no ... want/fancy/interest/interested/desire ... eat/food
    - $cannot/not eat/eaten/eating
    - cant face/stomach/finish ... food/eating/meal/dinner/breakfast
    - force ... eat ! bed
    - =losing/=lost/=loosing/=dropping/=dropped ... weight ! $cannot/try/want/need/hope/anyone/tips/should ! no luck/success !! diet/gain/healthy/exercise/overweight
    - weight loss/dropping/falling ! $cannot/program/programme/plan/tips/toward/suggest/best !! diet/gain/healthy/exercise/overweight/goal
    - full after/off ... bites/=mouthfuls/=mouthful/cracker/half
    - food ... not/no appeal
    - nothing appeals
    - picking at food/plate/meals
    - =eating ! fine/normally/bones/calories/healthy/clean/out ?
    - food + not interest/tempt/bothered/enjoy
    - bites/=mouthfuls/=mouthful/=spoonfuls/=spoonful + full/manage/only/force
    - not fancy anything
    - full + quickly/fast/easily/soon ! ear/bladder/$breast/drain/time/head
    - skipping/missing meals
    - forget to eat
    - eating + chore/less/bird/nothing/little/effort/struggle !! gain/size ! up ... $weight_unit
    - food + chore/repulsive/puts/nothing/unappealing/unappetizing/unappetising ! taste
    - not ... eating/eaten/eat much/enough/anything
    - wasting away
    - clothes + loose/hanging/baggy
    - thought/sight of food
    - no hunger
    - food/meals/eating + no/not/lost/zero + interest/appeal/pleasure/desire
    - push/pushing + food/dinner + plate
    - plate + half/untouched/finish
    - nothing tempts/appetising/appetizing
    - nothing sounds/looks good + eat/food
    - barely/hardly touch/touched/eat/eating
    - living/existing/surviving on + toast/crackers/soup/broth/=shakes/jello/ensure
    - gone off + eating/meals/everything
    - peckish + not/never
    - two/three/few/couple/one/2/3 bites/=mouthfuls/=mouthful/=spoonfuls/=spoonful/=forkfuls
    - done with food/eating
    - not/no ... want/fancy/face/interest/interested/finish/enjoy ... meal/dinner/lunch/breakfast/supper
    - =meals/mealtimes/portions ! plan/recipe/ideas/book/deliver ?
    - cant be bothered + food/eat/meal
    - leave/leaving/left most/half ... dinner/meal/food/plate/lunch
    - not feel like dinner/lunch/breakfast/meal
    - anorexia
    - $lack/little/small/smaller/minimal appetite/hunger
    - noappetite
    - =lost/=dropped/=losing ... $weight_unit ! want/need/trying/$cannot/money !! gain/diet/watchers/exercise/overweight/fasting/counting/keto/goal
    - lost/dropped/shed/losing ... $weight_unit/weight + without trying/meaning
    - no food/meal + sounds/looks/appeals/tempts
    - no taste/desire/stomach for food/eating
    - food + no interest/appeal/attraction
    - remind/make/making $oneself eat
    - only/barely manage/finish/eat + half/little/few/bit
    - eat/food + not want to
    - no/any/little interest + breakfast/lunch/dinner/meal
    - day without food/eating
    - only/just =picking at
    - eat more + how/cant
    - losing/lost/loosing/dropping ... weight + unintentionally/unintentional/unexplained/rapidly/appetite/worried ! $cannot/try/want/need
    - keep/kept/stop =losing/=loosing/=dropping weight
    - losing/lost ... weight + cant/not/barely/hardly eat
    - $cannot keep/put ... weight on
    - $cannot ... maintain/retain/hold ... weight ! down/loss/healthy
    - try/trying/how/want/need/hope/way/careful not to lose/loose/drop ... weight
    - not want/need/mean/trying to lose/loose/drop ... weight
    - cant afford to lose/loose ... weight
    - avoid/prevent/stop ... losing/loosing weight
    - how ... avoid/prevent/stop ... losing/loosing weight
    - avoid/prevent/stop ... weight loss
    - keep/keeping weight up
    - to keep weight on
    - $cannot/need/trying gain/regain weight
    - not/never/without/barely/hardly ... appetite ! big/huge/bigger/increased/problem/lost
    - appetite + gone/vanished/disappeared/suppressed/killed/down/small/nonexistent/back/decreased/poor
    - kill/suppress/curb/ruin/took ... hunger/appetite
    - inappetence/inappetent/anorexic/cachexia/=undereating/malnourished/underweight
    - less/barely/hardly/rarely hungry
    - not/never ... hunger
    - not/barely/hardly/never =ate ?
    - wont/never/stopped eat/eating ! meat/sugar/dairy/soy
    - never want/feel ... eat/food
    - forget/forgot/remember/remind ... eat
    - desire/ability/urge to eat ! constant/strong/sugar/stop/control/resist/fight
    - no desire + eat/food
    - aversion/aversions + food/meat/eggs/eating
    - nothing sounds good/appealing/tasty
    - off my/her/his dinner/dinners/meals
    - nag/beg/push/coax ... to eat
    - able/willing to eat ?
    - high calorie
    - enough/more calories ! burn
    - only/just nibble
    - hunger ?
    - not able to eat
    - lack/adequate/enough/poor ... nutrition/nourishment/nutrients
    - refuse/refusing/turn/turning ... food/meals + down/most/all/any ?
    - early satiety
    - not ... appetising/appetizing
    - stop/keep ... from ... hungry
    - wont ... let me eat
  sources:
    - 'National Cancer Institute: Appetite loss, weight loss and cancer. https://cancer.gov/node/901854/syndication'
    - 'American Cancer Society: Weight changes. https://cancer.org/treatment/survivorship-during-and-after-treatment/staying-active/nutrition/nutrition-during-treatment/weight-gain.html'

- id: heartburn
  sideEffect: Heartburn
  therapyTags: [chemotherapy]
  linkedSideEffects: [nausea]
  explanation: Heartburn is stomach acid rising into the gullet, and some treatments make it more likely. It tends to come after meals or when you lie down. Pressure or tightness in the chest is different and needs emergency help.
  selfHelp:
    - Have smaller meals, more often.
    - 'Notice your triggers: fatty food, tomato, citrus, chocolate and mint are common ones.'
    - Cut back on coffee, alcohol and fizzy drinks.
  homeRemedies:
    - Ask someone to raise the head of your bed on sturdy blocks.
    - Sip plain water when you feel the burn.
    - Try lying on your left side, if that is comfortable.
  behaviour:
    - Finish eating three hours before bed.
    - Wear something loose around your waist.
    - Stay upright after meals.
  callTeamIf:
    - It happens most days or disturbs your sleep.
    - Food sticks, or it hurts to swallow.
    - Your stools turn black.
  followUp:
    question: Which is closest to how it feels?
    answers:
      - label: Burning after food or lying down
        redFlagTopicId: null
      - label: Pressure, or pain spreading to my arm or jaw
        redFlagTopicId: chest-pain
      - label: It comes with black stools
        redFlagTopicId: bleeding
  keywords:
    - heartburn/reflux/indigestion/gerd/gord/dyspepsia
    - heart burn
    - acid/acidic ! zoledronic/folic/alendronic/andronic/ibandronic/hyaluronic/uric/amino/fatty/lipoic/salicylic/glycolic/lactic/boric/$stool
    - burning + after eating/meal/food/dinner
    - burning + gullet/oesophagus/esophagus/$belly/throat
    - food + repeating
    - burning/burn/fire + $chest + acid/eating/meal/food/dinner/lie/lying
    - sour/bile + throat/coming
    - regurgitate/regurgitation
    - sour/bitter/vinegar + burp/liquid/fluid/rising/back + throat/$mouth/up
    - repeat/repeats/repeating on me
    - burning/fire + rising/up + throat/gullet
    - burning + lie/lying down
    - reflux/heartburn/indigestion/acid + burp/belch/lying/lie/night/sour/bloated
    - sour/acid/acidic burps
    - fire/burning/burn/acid + gullet/oesophagus/esophagus + meal/eating/food/lying/night ! $radiotherapy
    - burning/burn + acid/acidic
    - fire/burning in gullet/oesophagus/esophagus ! $radiotherapy
    - water brash
    - acid + after/propped/coming/rising
    - burn/fiery/fire/sour/acid + burp/belch
    - burning/burn + rise/rises/rising
    - burn/burns + way/coming ... up
    - burning & sour/acid taste
    - agita/gastritis/pyrosis/hyperacidity
    - re flux
    - hiatal/hiatus hernia
    - stomach/battery acid
    - acid reflux/reflex/indigestion/stomach
    - heartburn/reflux/indigestion + awful/terrible/horrible/severe/bad/constant/worse/dinner/lunch/eating/meal/raging/chronic/cause/give/gave/suffer/control
    - lava/fire/acid + coming/comes/brings ... up
    - hard/trouble/difficulty digest ?
    - hyper acidity
    - prilosec/omeprazole/nexium/pepcid/gaviscon/lansoprazole/pantoprazole/antacid/rennies/zantac ?
  sources:
    - 'Cancer Council NSW: Heartburn (indigestion). https://www.cancercouncil.com.au/cancer-information/living-well/nutrition-and-cancer/treatment-side-effects-and-nutrition/heartburn-indigestion/'
    - 'St Mark’s Hospital: Heartburn tips. https://stmarkshospital.com/blog/entry/battle-heartburn-more-effectively'

- id: bloating
  sideEffect: Bloating and wind
  therapyTags: [chemotherapy]
  linkedSideEffects: [constipation]
  explanation: Treatment can slow digestion and change how much gas your bowel makes. A full, tight tummy that comes and goes is common, especially with constipation.
  selfHelp:
    - Eat slowly and chew well, so you swallow less air.
    - Go easy on onions, cabbage and beans for a few days.
    - Swap fizzy drinks for still ones.
  homeRemedies:
    - Sip ginger tea after a meal.
    - Rest a warm, wrapped bottle on your tummy, if the skin there has normal feeling.
    - Rub your tummy gently in clockwise circles.
  behaviour:
    - Stroll for ten minutes after eating.
    - Do without straws and chewing gum.
    - Jot down meals and symptoms for a week to find your triggers.
  callTeamIf:
    - The swelling does not go down, or keeps growing.
    - You feel full after only a few mouthfuls.
    - You have tummy pain that is new or getting worse.
  followUp:
    question: Can you pass wind and open your bowels?
    answers:
      - label: 'Yes'
        redFlagTopicId: null
      - label: No, or I am being sick too
        redFlagTopicId: blocked-bowel
      - label: I am in severe pain
        redFlagTopicId: severe-pain
  keywords:
    - bloat/bloated/bloating/gassy/flatulence/flatulent/fart/burp/belch ! face/brain
    - =gas ! bill/station/cooker/price !! car/gallon/tank/fuel/mileage/vehicle/miles/stove
    - =wind/=windy ! weather/outside/rain/emotions/sails/took/down/speed
    - $belly + $swollen/distended/puffy/balloon/$tight/full/gurgling/drum
    - $belly $pain/cramp/spasm !! $standalone_symptom/$constipated/$tired/$vomit/nausea/nauseous/nauseated/heartburn/reflux/appetite
    - $pain/cramp $belly !! $standalone_symptom/$constipated/$tired/$vomit/nausea/nauseous/nauseated/heartburn/reflux/appetite
    - $pain/cramp in ... $belly !! $standalone_symptom/$constipated/$tired/$vomit/nausea/nauseous/nauseated/heartburn/reflux/appetite
    - $belly + $pain/cramp ! muscle ?
    - stomachache
    - $belly ! =gutted ?
    - look/looking ... pregnant + $belly/months
    - $belly + blown/inflated/rumbling/noisy/huge
    - trumping/tooting
    - full of air
    - $belly + football/beach/basketball/barrel/bulging/grumbling/bubbling/swells
    - trapped air/wind
    - passing/breaking wind/gas
    - parping/farty/burpy
    - look/looking/feel ... months pregnant
    - $tight + after meal/eating/dinner + trousers/jeans/waistband/$belly
    - distension/distention/distended/gassiness/bellyache/tummyache
    - digestive + problem/upset/trouble/issue
    - undo/unbutton/loosen ... trousers/jeans/belt/waistband + after/evening
    - air/bubbles + $belly
    - bloted
    - $swollen/blown/$tight/digs + after ... meal/lunch/dinner/eating/food/veg/beans
    - jeans/trousers/waistband + $tight/digs + after ... meal/lunch/dinner/eating/food
    - food baby
    - $belly + puffed up
    - bloat/bloated/bloating/gassy + $belly/feel/cramp/constant/severe/terrible
    - =gas + $pain/cramp/swell/trapped/excess/excessive/smelly/terrible/horrible ! bill/station/cooker/price
  sources:
    - 'Roswell Park Comprehensive Cancer Center: Bloating and cancer treatment. https://www.roswellpark.org/cancertalk/202201/bloating-cancer-treatment'
