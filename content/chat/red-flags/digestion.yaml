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
    - $vomit + $unstoppable/$all_day/repeatedly/again/violently/projectile/$severe/everything ! once
    - keep/kept $vomit
    - keep/kept on $vomit
    - $vomit + since yesterday/last/this/morning
    - $vomit lot/bunch/ton
    - $cannot/not keep/kept/hold ... down ! weight
    - nothing/not/wont ... stay/staying down
    - everything/water/drink ... comes/coming ... up
    - $vomit + second/third/fourth/fifth/sixth time
    - $vomit + $number hours/days
    - $vomit since ! once
    - still $vomit
    - $vomit + despite/=even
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
    - $vomit + bile/water/sips/fluids ! once/single ! one time
    - $vomit + not working/helping
    - $vomit + most/half ... night/day
    - $vomit + two/2/three/3 days
    - $vomit + $diarrhoea
    - both ends
    - sick bowls/buckets/bags + filled/full
    - $drink/everything/anything/food/tablets ... come/comes/coming/came straight/right back/up
    - $drink/everything/anything ... come/comes/coming/came back up
    - $drink/everything ... bounce/bounces ! will
    - $drink + wont/not stay
    - bring/brought up everything/every/whatever
    - bring/brought/throw/threw/thrown everything up
    - hugging/over ... toilet/bowl/bucket/loo + $all_day
    - heaving/retching + $all_day/$unstoppable
    - sick + lost count
    - sick after every/everything ! feel/felt
    - =being/=been =ill + $toilet/bucket/bowl
    - chucked/hurled/heaved + $twice_or_more/third/fourth/fifth
    - everything/anything/whatever + swallow/eat/drink + returns/reappears/back ! taste/$back
    - sick + third/fourth/fifth/sixth time
    - $vomit at $number & and $number
    - sick/$vomit + and/then again ! feel/felt
    - $vomit + $worsening/continuously/frequently/often/bucket/bucketfuls/copious
    - $vomit number
    - $vomit + morning noon
    - $vomit + every/each meal/time/sip/drink
    - $vomit + when/whenever/after ... eat/drink ! once/want/like/feel
    - tablets/pills/meds + come/came/coming back up
    - brought/threw/thrown up + breakfast + lunch/dinner
    - brought/threw/thrown up + lunch + dinner/tea
    - sick every time ! feel/felt
    - bucket/bowl + emptied/filled + sick/$vomit
    - $vomit + many/multiple/several ! ago/years
    - =been/=was/=being =ill + $twice_or_more
    - even ... ice/sips/water/tea/spit/saliva ... come/comes/coming back/up
    - sick + x $twice_or_more
    - nothing stays/staying in/put
    - $vomit breakfast lunch
    - sick + $twice_or_more ! feel/felt/off/called
    - $vomit once + then/now + again/$unstoppable
    - cant keep thing/anything/food/water in
    - none/nothing/neither ... stop/stops/stopping ... $vomit
    - none/neither ... stay/stays/staying down
    - persistent/intractable/repeated/chronic/daily/recurrent/excessive/profuse/cyclic $vomit
    - hyperemesis
    - $vomit + for ... weeks/month/months/days ! once/nausea/nauseous
    - day/days/weeks ... of $vomit
    - $vomit + through the night
    - $vomit + every/each ... day/night
    - $vomit everywhere/whatever/brains
    - puke/throw/threw/heave/spew/vomit =guts
    - vomit/puke and vomit/puke
    - cant/wont/not quit $vomit
    - $vomit + every/each pill/tablet/dose
    - n v + $unstoppable/$severe/$all_day
    - cant + without $vomit
    - all comes/coming straight/back up
    - come/came straight/right back + eat/drink/sip/ice/food ! $pain/nausea/taste/weight
    - bile + $unstoppable
    - filled/fills bucket/basin + $twice_or_more/again
    - keep/keeps coming back up ! acid/reflux
    - second/third/fourth bowl/bucket of $vomit/sick
    - $medicine/all/everything =comes/=come/=coming back up
    - $vomit at/after breakfast/lunch + and lunch/dinner/tea/supper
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
    - de hydrated/hydration
    - $cannot drink ! alcohol/wine/coffee/tea/milk
    - $cannot/not/stopped/wont eat/eaten/eating or/and/nor drink/drunk/drinking
    - not/stopped/wont =drinking/=drunk/=drank ! alcohol/wine/coffee/beer/soda/caffeine ! want/trying/need/should stop
    - wont/refusing/nothing drink
    - $cannot ... swallow/manage/sip/take ... water/fluid/liquid/saliva/anything/drink/sip
    - cant/impossible swallow ! tablet/pill
    - $cannot with liquids/fluids
    - cant/not able ... drink ! alcohol/wine/coffee/tea/milk
    - cant eat and/or swallow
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
    - $urine + dribble/trickle/drops + only/just/barely/hardly/few
    - half/one/only ... glass/cup/sip/mouthful + water/drink/fluid/tea + days/today/yesterday/$all_day
    - water/drinking/fluids + impossible/unbearable/agony
    - not/cant ... face/manage/tolerate/touch ... water/fluid/drink/liquid
    - not drinking enough/much/anything
    - sunken eyes
    - not ... $urine + much/hardly/lot
    - $urine + hardly/barely/stopped
    - nothing in or out
    - not/cant ... get ... $drink down
    - not had ... drop/sip
    - barely/hardly ... drunk/drank/drinking/sip
    - $urine + amber/syrup/treacle/orange/stewed ! epirubicin/doxorubicin
    - $drink + razor/glass/knives + swallow/like
    - drooling + swallow
    - only $urine once/twice
    - not/nothing passed ... lips
    - cant/not ... manage/face/tolerate/keep ... ice/lolly/sips
    - too $pain/raw/sick for ... $drink
    - no/not $drink ... staying/stays/going in/down
    - $drink wont/not go/going down
    - $small_amount + hours/hrs/days/today/yesterday/since/$all_day/managed/managing ! wine/coffee/beer/gin/prosecco
    - water/fluids/drinks + gag/retch/heave + stopped/cant/even
    - only/less ... $number ml + today/day/since/yesterday ! =drain
    - $urine + once + today/day/yesterday ! night
    - not/wont taken/taking/take/had ... fluid/fluids/liquids ! drained/off
    - too nauseous/nauseated/queasy/ill/weak/$tired to drink
    - less than ... glass/cup/mug/pint + since/$all_day/today ! wine
    - spoonfuls/teaspoons/mouthfuls/drops of water + since/only/all
    - nothing by mouth + days
    - cant hold/keep/retain/take liquids/fluids/water
    - managing/manage/drinking/drunk ... $number ml + day/today
    - $pain/raw + to sip/drink + too/much/cant
    - no $urine ! problem/trouble/issue/leak/infection/change
    - too $pain/raw to take/have/manage $drink
    - not ... drop + passed/drunk/drink
    - $eye + sunken
    - wont/cant/not ... even ... sip
    - im/shes/hes =drying out
    - $urine + less/little + than ... usual/normal/before
    - $urine far/way/much/lot less
    - $urine + eggcup/thimble/teaspoon
    - cant/not ... stomach liquids/fluids/water/drinks
    - output + dropped/down/low/less
    - $urine + tea ! drink/cup/after
    - oliguria/anuria/hypovolemia/hypovolaemia
    - kidney/renal failure/failing
    - no fluids/liquids/water + $few_days/since/$all_day
    - given/gave up ... to/on drink
    - quit =drinking + $mouth/throat/nausea ! alcohol/wine/coffee
    - too ... to take/manage ... sip
    - $urine so/very little
    - spoonfuls/teaspoons/mouthfuls of $drink + hours/day
    - decreased/reduced/diminished/minimal/scant $urine
    - $cannot =urinating/=urinate/=peeing/=weeing
    - $cannot/not/without keep ... down + $drink/pill/meds
    - $cannot ... spit/saliva down
    - only/maybe/barely ... $number ounces/oz + $drink ! =drain
    - allow/help/get ... $drink ... stay down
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
    - colitis ! history/years/lymphocytic/microscopic
    - $diarrhoea + since yesterday/last/monday/tuesday/wednesday/thursday/friday/saturday/sunday
    - $diarrhoea + despite/worse
    - $diarrhoea + not working/helping
    - on/to $toilet + $all_day ! $urine
    - living on $toilet
    - $diarrhoea + lost count
    - $diarrhoea/$stool + too many to count
    - $diarrhoea + $five_or_more a/per =day
    - $stool + every ... hour/minutes/mins
    - $diarrhoea + three/3/four/4/five/5 days
    - $diarrhoea for ... =days/=week/=weeks ! mild/occasional/first/after
    - $diarrhoea + woke/waking/accident
    - $diarrhoea + mucus/slime
    - $four_times_or_more + liquid/watery/runny/loose
    - pouring/running out of me ! sweat
    - bum/bottom/butt + tap/faucet/hose
    - been/gone/going/went $four_times_or_more + $belly/loose/water/runny
    - $diarrhoea + $weak/faint/pouring/uncontrolled
    - $diarrhoea + a/all week ! once/last/ago
    - stuck/glued/chained on/to $toilet
    - cant leave $toilet
    - $diarrhoea + double figures/digits
    - $diarrhoea + through ... night
    - =runs + $four_times_or_more
    - water/liquid + coming/pouring/running out of me/bum/bottom
    - $urine + out/from + bum/bottom/butt/backside + like
    - $five_or_more/four/five/six/seven/eight/nine/ten/dozen loose/runny/watery/liquid ones/today/since
    - stoma/colostomy/ileostomy + water/liquid/pouring
    - on $toilet since ! $urine/$constipated
    - pebble dashing
    - $stool + $unstoppable ! hard/$constipated
    - imodium/loperamide/lomotil + not/wont touch/work/help/slow/stop
    - going/go every ... hour/minutes/mins ! $urine/walk
    - tap/faucet/hose + backside/arse/rear
    - $four_times_or_more + like water
    - loose/runny/watery ones + bloody/$blood/red/black
    - =pooing/=pooping + $all_day
    - =runs $all_day ! nose/$eye
    - profuse/intractable/persistent $diarrhoea
    - dysentery/enterocolitis
    - =shitting + $unstoppable/$all_day/$four_times_or_more
    - =going $four_times_or_more a day ! $urine/walk
    - =going $four_times_or_more + imodium/loperamide/lomotil/$cancer_drug ! $urine/walk/week
    - imodium/loperamide/lomotil + still + water/liquid/going
    - ostomy + water/liquid/pouring
  sources:
    - 'Leeds Teaching Hospitals NHS Trust: Unwell after treatment. https://leedsth.nhs.uk/services/leeds-cancer-centre/diagnostic-treatment-services/chemotherapy-and-immunotherapy/unwell-after-treatment'
    - 'The Christie NHS Foundation Trust: Infection and fever advice. https://www.christie.nhs.uk/patients-and-visitors/services/acute-oncology/infection-and-fever-advice'
    - 'Society for Immunotherapy of Cancer: Side effects. https://www.sitcancer.org/connectedold/p/patient/resources/side-effects'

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
    - yellow/yellowish/yellowy/yellowing + skin/$eye/face/complexion ! bruise/nail ! can/cant face
    - look/gone/turned/turning/going yellow/yellowish ! bruise/nail/toenail/fingernail/teeth/leaves
    - pale/clay/white/chalky $stool
    - pale/light/clay/putty colored/coloured $stool
    - bilirubin + high/raised/elevated/rising
    - $stool pale/white
    - =whites + $eye + $odd/colour/color/tinge/golden/orange
    - $eye + colour/color + change ! hair/lash/brow
    - skin/$eye + orange/golden/sallow/mustard ! peel
    - im/shes/hes/she/he yellow/yellowish
    - yellow tinge/tint ! nail/toenail/fingernail/bruise/$tooth
    - =gone/=turned ... colour/color ! hair/nail/leaves ?
    - skin/$eye/look + simpson/banana/lemon/custard/minion ! eat/juice
    - $stool + putty/grey/gray/clay
    - yellow/yellowish/yellowy colour/color/shade/hue/cast ! nail/toenail/fingernail/bruise/$urine/teeth
    - colour/color of banana/lemon/custard/mustard/daffodil/canary/simpson ! $urine/$stool
    - =whites of $eye ! $fine/red
    - =yellower ! nail/teeth/bruise
    - tan/tanned + $eye + too/also/well
    - skin + $eye + $odd colour/color
    - =gone/=turned/=going simpson/minion
    - icterus/icteric/=hepatitis ! vaccine/shot/jab/test ! =hepatitis a/b/c
    - liver/hepatic failure/failing
    - turning/turned orange + $carer_subject/skin/$itchy ! $urine
    - skin/$eye + highlighter
  sources:
    - 'Mayo Clinic: Tamoxifen side effects. https://www.mayoclinic.org/drugs-supplements/tamoxifen-oral-route/side-effects/drg-20066208'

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
    - $vomit/sick + smell + $stool
    - $belly + $swollen/bloated/drum + nothing ... passing/moving/through
    - not been/gone + days/week & $vomit
    - no/not ... wind/gas/fart + $constipated/$stool + days/$swollen/$pain/hard
    - nothing ... out/moving/through + days & $vomit/$swollen
    - $belly + board/rigid/solid
    - $belly + huge/swollen/distended/massive + hard/solid
    - no/not wind/gas + passing/passed/coming
    - $constipated & $belly + $severe
    - not been/gone/pooed/pooped + $five_or_more days & $belly & $pain
    - $constipated + $five_or_more days & $pain/$swollen
    - no/not $stool + $five_or_more days & $belly
    - $belly + drum/distended/$swollen & $vomit
    - $no_wind & $constipated ! problem/trouble/car
    - $no_wind & $distended
    - $constipated & $distended & $pain/cramp/sick/nausea/colicky
    - $constipated & come/coming/came back up
    - $constipated & burp/breath/sick ... smell/taste ... $stool
    - $distended & $vomit/retching
    - completely/totally/fully blocked ! nose/ear/drain/sink/road
    - not even wind/gas/fart
    - last $stool + $five_or_more/five/six/seven/eight/nine/ten days
    - last $stool + week ago
    - stoma/colostomy/ileostomy + empty/nothing + days/since/hours
    - colicky/waves + $pain/cramp/gripping/griping & $constipated
    - $constipated & drum/distended
    - $distended + very/so/really/$severe $pain
    - $constipated + $five_or_more/five/six/seven/eight/nine/ten days ! every/after/each
    - drum + $belly & no/not motion/movement
    - $belly + silent + $swollen/huge/hard/$pain
    - $no_wind & $swollen & $pain
    - cant go & $no_wind
    - enema/suppository/=laxatives + nothing/useless & $swollen/$distended/$vomit
    - $distended + nothing will/can pass/move/shift/come
    - burp/$vomit + smell/taste + sewage/drains/faeces/$stool
    - ileus/volvulus/obstipation
    - fecal/faecal/bowel/stool =impaction
    - intestine/intestinal/colon/gut + obstruction/obstructed/blockage/blocked/twisted/perforated
    - =impacted + $vomit/$stool
    - hernia + stuck/strangulated/purple
    - weeks + no/without $stool
    - ascites
    - hugely/massively/severely/extremely $swollen/distended $belly
  sources:
    - 'Royal Surrey NHS Foundation Trust: Managing the symptoms that affect your eating. https://royalsurrey.nhs.uk/cc-symptoms-and-side-effects'
    - 'Gloucestershire Hospitals NHS Foundation Trust: Feeling sick (nausea) and vomiting. https://gloshospitals.nhs.uk/our-services/services-we-offer/cancer/systemic-anti-cancer-therapies-home/sact-treatment/sact-side-effects-symptom-support/sact-side-effects-feeling-sick-nausea-andor-vomiting'
