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
    - $back + $pain/backache + weeks/lying/lie/cough/sneeze/rib/chest/$leg/mets ! joint/muscle
    - $back + killing me
    - $pain + between shoulder blades
    - neck $pain + $severe/worse/new/night/$numb
    - =back =is bad/terrible/agony
    - $back + not/no sleep ! on
    - $back + band/belt/girdle/corset
    - $back + shooting/electric + $leg/$arm
    - $back + $pain + cant lie
    - $back + woken/waking/lying/$worsening ! $itchy/$rash/sweat/on
    - $back + down/into + $leg
    - neck + $pain + down/into $arm
    - backbone/vertebra/vertebrae + $pain
    - $back + never/not/wont lets/eases/stops/goes
    - $back + different/stronger/deeper/relentless/gnawing
    - $pain + between shoulders
    - niggle/$pain + wrap/wraps/goes/spreads round/around + sides/front/rib
    - like ... corset/girdle + round/around/rib
    - $back + $pain & =feet/$leg + clumsy/fizzing/unsteady/dragging
    - $back & =nights worst/worse
    - $back + $pain + debilitating/increasing/persistent/consistent/chronic/stabbing/shooting/sharp/spread/ramping/crying ! joint/muscle
    - lower/upper/mid/middle ... =back + $pain !! joint/muscle/$stiff/$growth_factor/$cancer_drug/$flush/mild/better/gardening/sitting/exercise/usual/bone
    - lumbar/thoracic/sacral/tailbone + $pain ! puncture
    - $back + spasm + major/$severe
    - crack/pop/snap + vertebra/spine
    - compression/vertebral fracture
    - =back pain/ache + debilitating/increasing/persistent/consistent/stabbing/shooting/sharp/$vomit ! joint/muscle
    - bad =back pain ! joint/muscle
  sources:
    - 'Macmillan Cancer Support: Metastatic spinal cord compression. https://macmillan.org.uk/cancer-information-and-support/impacts-of-cancer/metastatic-spinal-cord-compression'
    - 'Royal National Orthopaedic Hospital: MSCC patient information. https://www.rnoh.nhs.uk/services/spinal-surgical-unit/metastatic-spinal-cord-compression/mscc-patient-information'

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
    - blister/blistering/blistered ! shoe/pack/trainers/sandals/=boots
    - skin + peeling/coming/sloughing off ! $hands_or_feet
    - $rash + spreading/everywhere/$severe/peeling/painful/raw ! acne/pimple/=extremely
    - $rash/peeling + all over ! acne/pimple
    - $rash + whole/entire body
    - $rash & $immunotherapy
    - stevens johnson
    - $rash + $mouth + ulcer/=sores
    - skin + raw/broken/weeping/open ! $hands_or_feet
    - $rash + covering/covered/worse ! acne/pimple
    - head to toe + $rash
    - skin + bubbling/bubbles/bubbled
    - skin + coming/come/sliding/falling/lifting away/off ! $hands_or_feet
    - skin + sheets + peeling/off
    - $rash + fluid/bubbles/weeping/oozing
    - $rash + fast/quickly/rapidly
    - $rash + water/liquid + in/filled/full ! shower/bath/pool
    - $rash + joined/merged/joining/merging
    - $rash + $widespread/$worsening ! acne/pimple
    - $rash + angry/furious/livid/burning/purple ! $radiotherapy
    - $rash + $arm + $leg + face/$chest/$belly/=back/neck/trunk
    - whole/entire body + $red
    - target/bullseye + $rash/marks/rings
    - $rash + doubled/growing/bigger/creeping/marching
    - $rash + now + $belly/$leg + and
    - sloughing
    - $rash + moving/travelling/climbing/extending
    - =sores/ulcer + $eye/$mouth & $rash
    - skin peeling + $widespread
    - sjs/vesicular/erythroderma/pemphigoid
    - toxic epidermal
    - moist desquamation
    - $rash + racing
    - $red/$rash + from neck/head to
    - $rash & skin =painful/=hurts !! $radiotherapy
    - $rash =going up $arm/$leg
    - skin =came/hanging off
  sources:
    - 'MD Anderson Cancer Center: Skin and nail changes. https://mdanderson.org/patients-family/diagnosis-treatment/emotional-physical-effects/skin-nail-changes.html'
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
    - sugar/glucose + $high_glucose ! g/grams/days/years
    - thirst/thirsty/parched + matter/however/despite/gallons/litres/liters/jugs/buckets/pints/mad/unbelievably/ridiculously
    - drinking/downing/guzzling/gulping + gallons/buckets/jugs
    - breath + fruity/acetone/pear
    - meter/monitor + says/reads hi/high
    - gulping/guzzling/downing/glugging/chugging + water + $all_day/still/$unstoppable
    - still parched/thirsty + drink/drinking/water/glasses
    - thirst/thirsty/parched & piqray/alpelisib/capivasertib/truqap/inavolisib/everolimus/$immunotherapy
    - drinking/drink + $urine + $unstoppable/$all_day + thirst/thirsty/parched
    - unquenchable/insatiable ! appetite/hunger
    - drank/drunk/drinking/drink/had + $five_or_more litres/liters/pints/bottles/jugs
    - drank/drunk/drinking/drink + litres/liters/pints/gallon/glasses + want/need/still + more/dry/thirsty
    - no/any amount of water/drink
    - drink and drink
    - drinking like ... fish/camel
    - blood sugar/glucose + $high_glucose ! days/years
    - blood sugar/glucose + very/really/extremely/sky/dangerously high
    - cant put ... water/bottle/glass down
    - polydipsia/dka
    - hyperglycemia/hyperglycaemia/hypoglycemia/hypoglycaemia + $severe/uncontrolled
    - dexcom/libre/glucometer/cgm + $high_glucose ! years/days
    - finger stick/prick + $high_glucose
    - sugar/glucose + over/above $high_glucose
  sources:
    - 'The Breast: A multidisciplinary approach to optimizing care of patients treated with alpelisib. https://pmc.ncbi.nlm.nih.gov/articles/PMC8749445'

- id: severe-weakness
  sideEffect: Severe weakness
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
    - cant get up ! stairs/morning/=sitting/nerve
    - cant lift/raise head
    - $headache/$weak & $immunotherapy
    - $tired + $severe/extremely & $immunotherapy
    - no strength + stand/walk/up/lift
    - cant/barely/hardly move ! $arm/shoulder/$stiff/$joint/appointment/=sitting/stationary
    - not ... out of bed + days/since
    - weak as kitten
    - $cannot lift head
    - $cannot + get/getting out of bed + $weak/days
    - $weak + cant/barely/hardly
    - $no_strength + stand/walk/lift/sit/move/dress/hold/$toilet/bed/chair ! jar/grip
    - cant get off/out ... $floor/chair/bath ! $stiff
    - cant sit up
    - cant hold ... head/$oneself up
    - was/were fine/ok/okay yesterday/earlier + now/today/$carer_subject ! $fine now/today
    - crawl/crawling/crawled to ... $toilet/bed
    - carry/carried/lift her/him/me + $toilet/bed/stairs
    - bedbound/bedridden
    - weaker + hour/fast/quickly/rapidly
    - weaker + every/each day
    - muscle + stopped/wont/not work
    - strength + drained/vanished + $sudden/completely
    - be carried/lifted + bed/$toilet/stairs/car
    - cant lift/raise ... spoon/fork/cup/phone
    - cant dress/feed/wash $oneself
    - cant turn/roll over + bed
    - cant get/make ... from/to ... bed/chair/$toilet ! time/sleep/early
    - $leg wont/not get/take me
    - no strength + body/all/whatsoever
    - needed/took/takes ... people/us + get/lift me/her/him up
    - muscles/body + given/gave up/out
    - body wont/not move/work/respond
    - so $tired + cant get/stand/walk + $toilet/bed/up
    - need/needs/needed help to sit/stand
    - no/not ... energy to stand/sit/drink/speak
    - too heavy/weak/$tired to lift/hold ... spoon/fork/cup/head
    - stuck on $floor
    - need/needs =carrying
    - profound/such/overwhelming/total weakness
    - muscles =failing
    - not ... strength to get/stand/sit
    - cant hold/raise ... spoon/fork/=arms + stand/feed
    - cant get off couch/sofa/$toilet + $pain/$weak
    - has/have/had to carry me/her/him
    - haemoglobin/hemoglobin/hgb + cant cross/walk/stand
    - myasthenia/prostration/rhabdomyolysis
    - not ate/eaten in/for $number/three/four/five =days
  sources:
    - 'Society for Immunotherapy of Cancer: Side effects. https://www.sitcancer.org/connectedold/p/patient/resources/side-effects'
    - 'East and North Hertfordshire NHS Trust: What is acute oncology. https://www.enherts-tr.nhs.uk/patients-visitors/our-services/chemotherapy-lister-macmillan-cancer-centre/what-is-acute-oncology/'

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
    - $pain + excruciating/excruciatingly/unbearable/intolerable/agonising/agonizing/screaming/uncontrolled/unimaginable/indescribable
    - =severe/extreme/worst + $pain ! joint/muscle/arthritis/=fingers/thumb/=hands/=wrists/=knees/=feet/heel/=sores/$tired/nausea/$itchy/sex/less
    - $pain + =severe/extreme/worst + $sudden/$recently/new/$swollen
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
    - this/its/is/medical =emergency
    - $pain + 8/9/10/eight/nine/ten out of 10/ten
    - $pain + 8/9/10 10
    - $pain + nothing helps/helping/touches/touching/works
    - $pain + not touching/controlled
    - crying/screaming/writhing with/in $pain
    - cant bear/stand/take ... $pain ! take $medicine
    - so much $pain
    - 999/911/ambulance/=emergency ! number/contact/if ?
    - cant/not put/bear weight on
    - slipped/tripped/=fell + ice/kerb/curb/bath/pavement/landed
    - heard ... crack/snap
    - $pain + cant move/stand/walk + $sudden/hip
    - $pain + =terrible/horrendous/horrific + $belly/side/rib/=hip
    - $pain is horrendous/horrific ! joint/muscle
    - =tumbled/=toppled ! dryer
    - a tumble ! dryer
    - $pain + cant bear/cope/breathe/speak
    - $pain ... cant think
    - $pain + off the scale/charts
    - $pain + through the roof
    - curled/rolling/writhing/howling/sobbing + $pain
    - came/come off ... bike/ladder
    - =fell/=fallen + wrist/ankle/head/garden/kitchen/bathroom/steps/badly/hard ! hair/nail/asleep
    - $pain + worse than + childbirth/labour/labor/anything
    - never ... $pain like
    - never ... such/this $pain
    - $pain + making/makes me + scream/cry/sick/vomit
    - $pain + cant/wont/not + controlled/control/manage
    - $pain + despite/even + morphine/oramorph/oxycodone
    - $headache/cramp + 8/9/10 10
    - $headache/cramp + 8/9/10/eight/nine/ten out of 10/ten
    - agony in
    - $arm/$leg/wrist/ankle + bent/deformed/angle + wrong/funny/odd/tripped/=fell
    - $carer_subject =fell/=fallen ! asleep/pregnant/behind
    - ive/i =fell/=fallen ! asleep/pregnant/behind/for/into/love/apart/pieces
    - scalded/burnt/=burn/=burns/=burned/injured/injury + badly/$severe/deep/serious ! $radiotherapy/$mouth/$food
    - $pain + has/had/brought me on/to knees/floor
    - =fell/=fallen off ... stool/chair/bed/bike/ladder/step/horse
    - rib/$arm/$leg/hip/wrist/ankle/bone/foot + broken/fractured/snapped ! skin/nail/out/sleep/vein/$afraid
    - =had/=took fall/tumble/spill ! hair/out
    - $belly + $pain + cant straighten/stand/move/walk
    - knife/dagger/poker in $belly/side
    - $sudden + agony
    - wrist/ankle/$arm/$leg + $odd shape/angle + $fell/trip/fall
    - $twice_or_more + =fell/=fallen/=falls ! hair/nail/asleep
    - =howling/=writhing ! wind/dog/$laughter
    - $pain + on all fours
    - =fell/=fallen twice/again ! hair/nail/asleep/weight/count/level
    - $belly + $pain + like labour/labor/childbirth/contractions
    - concussion/concussed/whiplash/laceration/gash/dislocated/dislocation/impaled/=severed/mauled/electrocuted/frostbite ! like/feel
    - appendicitis/=pancreatitis/=peritonitis/cholecystitis/=diverticulitis
    - appendix/gallbladder/spleen/bowel + burst/ruptured/attack/perforated
    - acute abdomen/abdominal
    - head/brain/$eye/neck/crush injury/trauma
    - whacked/smacked/bashed/conked/struck/smashed/cracked/split/hit/banged/bumped/busted ... skull/forehead/temple/chin
    - whacked/smacked/bashed/conked/smashed/slammed head
    - blow/knock/bang/bump to/on head/temple/skull ! $itchy/scalp/=bumps
    - head knock/=bump/bounced/=hit
    - came down on head/skull
    - split scalp/head/chin/lip open
    - skull/pelvis/collarbone/clavicle/femur/fibula/tibia/humerus/kneecap/elbow/shoulder/nose/jaw + broke/broken/fractured/shattered ! skin/out/sleep/$afraid
    - broke/broken/fractured finger/thumb/toe/=hand/foot/=back/neck ! nail/skin
    - have/got/think/its a/its/is fracture ! $prevention/$afraid/old/healed
    - its/is =fractured
    - =cracked rib/bone/pelvis/hip
    - chipped bone
    - bone + sticking/poking out/through
    - bone/tendon + visible/=cracked/=snapped
    - see bone/tendon ! specialist/doctor/scan/density/loss
    - popped/came out of socket
    - $arm/$leg/wrist/ankle + deformed
    - $arm/$leg/wrist/ankle/finger/nose bent sideways/backwards
    - second/third/nd/rd degree burn
    - chemical/electrical/steam/grease/oil/water =burn/=burned/burnt ! mouth/tongue/throat/$urine/like
    - =scalded/=charred ! $mouth/$food/like/feel/meat/$radiotherapy/look
    - scalding injury
    - =burned/burnt face/=hand/palm/$arm/$leg/foot/hole ! $radiotherapy/sun/like/feel
    - =burn + covers/open/bubbling/size ! $radiotherapy
    - spilled/spilt/splashed/tipped + =boiling/kettle/acid/fat + $body_part/lap
    - caught fire
    - caught on fire
    - electric shock + got/socket/wire/plug ! like/feeling/sensation/$pain
    - live wire + touched
    - bleach/acid/cleaner/lye/chemical/metal/glass/rock + in/into/on $eye ! hyaluronic/=glasses
    - poked/stabbed/hit in $eye
    - sliced/slashed/=crushed/=smashed/=slammed/=punctured/=stabbed ... finger/fingertip/thumb/=hand/palm/foot/$leg ! like/feel
    - =cut/=cuts + deep/=stitches ! hair/$surgery/words/comment
    - =cut/laid ... finger/thumb/=hand/palm/foot/$leg/head open
    - tip of ... finger/thumb + off
    - stab/gunshot/puncture wound
    - glass/hook/nail/needle + embedded/lodged/through + foot/finger/thumb/=hand/shoe ! like/feel/pins
    - snake/animal/dog/raccoon/bat/rat =bite/=bit
    - bitten by snake/animal/dog/cat/raccoon/bat/rat
    - car/motorcycle/motorbike/bike/road/traffic accident/crash/collision/wreck ! like/years
    - hit/struck/run/knocked ... by car/van/motorcycle/bike ! like/feel/felt
    - hurt/injured in accident/crash
    - =fell/=fallen/thrown from/off ladder/horse/roof/treadmill/scooter/height
    - =fell + headfirst/ladder/$dizzy
    - bad/nasty/hard/second/third/another =fall ! hair
    - after a =fall
    - face planted
    - landed on face/head/hip/=back
    - down flight of stairs + =went/$fell
    - fall over/down + no reason
    - $pain + so bad + tears/cry/scream/touch/$vomit
    - $pain + immobile/immobilised/immobilized/immobilizes/incapacitated
    - barely/hardly touch/touches ... $pain
    - pain meds/pills/medication/medicine/killers/relief + not/wont/stopped work/help/touch
    - painkillers/morphine/oxycodone/hydrocodone/vicodin/percocet + not/wont/stopped work/help/touch
    - pain meds/pills/medication/medicine/killers do/does nothing
    - no/not relief + pain meds/pills/medication/medicine/killers
    - how much longer/more + take/stand/bear this $pain
    - pelvic/pelvis/intestinal/anal/rectal/flank/groin + $severe/$sudden + $pain/cramp
    - sharp/stabbing + $pain + rib/flank ! $surgery/scar/nerve
    - screams/yells + touch/move + $carer_subject
    - $pain + debilitating/crippling/paralyzing/paralysing/horrific + $sudden/$belly/$recently
    - kidney stone/stones + $pain/passing
    - tore/torn/ruptured ... ligament/tendon/acl/achilles/meniscus
    - bone/shoulder/kneecap/hip + out of place
    - =severe/extreme muscle $pain/weakness ! joint
    - $pain + beyond belief/words/anything/wildest
    - stabbing $pain in/on ... side ! $operated_area/nerve
    - wont bear weight
    - bone/knee/ankle/hip + loud/gave crack/pop/snap
    - $fell/twisted/injured + wrist/ankle/elbow/knee + $swollen/enormous/purple
    - acid/lye + got/splashed/spilled/spilt on face/skin/=hand/wrist
    - saw stars + hit/bang/into
  sources:
    - 'Leeds Teaching Hospitals NHS Trust: Unwell after treatment. https://leedsth.nhs.uk/services/leeds-cancer-centre/diagnostic-treatment-services/chemotherapy-and-immunotherapy/unwell-after-treatment'
    - 'Royal Surrey NHS Foundation Trust: Oncology Treatment Hotline. https://royalsurrey.nhs.uk/cc-treatment-hotline'
    - 'South Western Ambulance Service NHS Foundation Trust: When to call 999. https://www.swast.nhs.uk/when-to-call-999'
