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
    - fever/feverish/febrile/pyrexia
    # The exclusion makes "fibro" (fibromyalgia) a known word, so it is not corrected to "fiebre".
    - fieber/fiebre ! fibro
    - $temperature !! $normal_reading/$low_reading ! $temperature fine/normal/ok/okay/good/low/regulation ! $temperature and fine/normal/ok/okay ! normal/low/room/regulate $temperature
    - high/raised/running/spiked/spiking/elevated $temperature
    - $temperature high/up/raised/rising/climbing/spiked/elevated
    - burning up ! $flush
    - forehead + $hot/burning/=boiling
    - hot to touch
    - =boiling/roasting + shiver/ill/unwell/chemo
    - thermometer + high/red
    - thermometer !! $normal_reading ! $fine/buy/which/best ?
    - $carer_subject + burning/=boiling/roasting ! $flush/$urine/$hands_or_feet/mouth/$belly/sensation
    - body + $hot/burning + ache/cold/weak/trembling
    - $hot + shaky/clammy/achy + chemo
    - on fire + forehead/head/skin/body + ache/shiver/ill/chemo
    - fever + high/spiking
    - feel/felt $hot + unwell/ill/shivery/shaky
    - running hot ! $flush
    - forehead + furnace/radiator/oven/fire/roasting
    - =spiking ?
    - like ... furnace/radiator/oven + $carer_subject/touch
    - =boiling/roasting/burning/baking/scorching + touch/forehead ! $wound/$line/scar
    - =radiating heat + $carer_subject/body
    - fry an egg + forehead/her/me
    - glowing/$hot + stove/furnace/radiator/oven + $pain/ill/unwell ! $flush
    - $hot + shake/shaking/trembling + body
    - burning/=boiling/roasting/red hot + $pain/ill/unwell/over ! $flush/$hands_or_feet
    - fire/furnace/radiator + to touch
    - burning/=boiling =hot !! $flush/$hands_or_feet/night/weather ?
    - =cooking/roasting/baking from inside + $pain/$unwell
    - =got/=has/=have a $temperature ! $normal_reading/thought/case/chart/check
    - $temperature + anything but $fine
    - spike to/at 38/39/40/100/101/102/103/104/105 ! sugar/pulse/marker/rate
    - up/=back to 38/39/101/102/103/104 & tylenol/paracetamol/acetaminophen/ibuprofen/advil
    - hyperthermia/pyrexial/hyperpyrexia
    - body + =boiling/roasting ! $flush/night
    - =lasted/=lasting ... =hours + flush/flash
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
    - 34/35 dead/exactly/flat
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
    - the/body =shakes
    - =shaking/shaky/trembling + cold/freezing/hot/sweating/blanket/duvet
    - =shaking all over
    - hot and/then cold !! cold =flashes/=flushes
    - cold and/then hot
    - cant get/stay warm
    - cant warm up
    - cold sweat
    - unwell
    - feel/felt/really/very/so/look/seem/quite =ill/=poorly
    - feel/felt =dreadful/awful/terrible/rotten/rough/horrendous/lousy ! about/for/guilty ! throat/skin/tongue/hair/scalp/scar/nail/mouth feel
    - not feel/feeling/look well/right
    - feel like death
    - something + seriously/badly wrong
    - flu/fluey/fluish/influenza !! zometa/zoledronic/zoledronate/bisphosphonate/denosumab/prolia ! jab/vaccine/shot/catch/avoid ! dodge/prevent/season !! bone drip/infusion/strengthener
    - coming down with
    - freezing/frozen/cold + duvet/blanket/heating/layers/jumper ! $hands_or_feet/$flush
    - feel/felt/im freezing
    - cant/wont stop =shaking/trembling
    - =shaking/trembling/shaky ?
    - goosebumps/shuddering/goosepimples
    - never felt this/so ill/bad/awful/unwell/sick/poorly/rough/terrible
    - getting/got/going worse/downhill + fast/quickly/hour/rapidly
    - feel/felt very/really/so bad ! about/for/guilty
    - something not right
    - =ill/=poorly + $carer_subject/chemo ?
    - sweat/sweaty/sweating/=boiling/$hot + freezing/icy ! $flush ! =warmed
    - feel/felt ghastly/grim/=horrible/wretched/=shocking/dire ! about/for/guilty/look
    - feel/felt like ... dying
    - cold to the bone
    - bones/teeth rattling
    - cold + inside/core + cant
    - aching/achy/$pain + cold + $hot
    - =shaking/=shakes + $sudden/$unstoppable/bed/leaf
    - under the weather
    - off colour/color
    - roasting/=boiling/burning/$hot + frozen/freezing/shiver ! $flush/shoulder
    - feel/felt wrong
    - something bad happening
    - something wrong with me/her/him ?
    - need help now/urgently/quickly
    - need doctor/hospital now/urgently
    - cant stop ... shuddering/juddering/quaking
    - juddering/quaking/quivering + cold/body/over
    - feel/felt + seriously/properly/desperately/deathly ill/sick/poorly
    - sickest/illest
    - worst ... ever felt
    - never been this/so bad/ill/sick/unwell/poorly
    - something =is/=feels wrong ! app/phone/with
    - somethings wrong/not ! app/phone/with
    - should/need/must/shall ... go/take/come/head $hospital ! appointment/park/parking/bring/scan/what/bag/=bloods/$therapy
    - really/very/so/im/shes/hes not well ! enough/rested
    - sick as a dog
    - not right/well at all
    - =went/going/gone downhill
    - =went/=going/=gone down hill ! walk/knee/bike
    - $worsening + hour/hours/minute/fast/quickly/rapidly
    - cold/freezing/chilled to core/bones/marrow
    - cold/freezing inside + $pain/ill/shaky
    - $unwell for $number/two/three/four/days/hours/last/past
    - teeth + rattling/going/clattering/knocking + $cold
    - freezing/frozen + achy/achey/aching ! $hands_or_feet/shoulder/cap/scalp
    - $shaking + $cold/blanket/duvet/sweat/aching ! cap/$flush
    - goose bumps/pimples
    - feel/felt really/very/so/seriously =off/peculiar ! food/about/balance
    - need a and e
    - $hot/=boiling/roasting then $cold ! $flush
    - $cold + hit by bus/truck
    - feel/felt like ... flu ! can/may/might feel
    - $shaking & $line + =flushed/=flushing
    - =shaking so hard/much/badly
    - deathly/violently/gravely/critically =ill/sick
    - sicker + hour/minute/day
    - more =ill/=poorly
    - antibiotic + $worsening/spreading ! $diarrhoea/nausea/thrush
    - health/condition/$carer_subject + declined/declining/deteriorating + fast/quickly/rapidly/massively/$sudden
    - =chilled + $weak/achy/$low_immunity
    - have/got/having/bad =shakes ! protein/milk/meal/nutrition/breakfast/lunch
    - feel/felt =off/funny/strange/weird/bad/crap & $low_immunity
    - feel/felt crap/shit/hell/garbage + achy/aching/$cold/$hot ! $flush
    - whole/entire body ... shake/shaking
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
    - =infection/=infected ! risk/avoid/prevent/catch/protect/prone/about/history/antibodies ! post =infection ! years ago
    - =became/=become/=got/=getting/=looks/=is/=be =infected ! avoid/prevent/risk/if
    - think have ... =infection
    - signs/symptoms of =infection
    - sore throat ! $radiotherapy
    - throat $pain ! $radiotherapy/swallow
    - $urine + burn/sting/$pain/cloudy/smelly/razor
    - burning/stinging/=burns/=stings + when/after ... $toilet
    - bladder $pain/burning
    - $pain/burning in bladder
    - uti/cystitis/abscess/=tonsillitis/pneumonia/shingles/chickenpox/=bronchitis ! years ago ! prevent/history ! interstitial cystitis
    - pus/=puss/purulent
    - positive + covid
    - got/have/has/caught covid ! $relative has
    - covid/coronavirus =symptoms
    - =had covid since
    - cut/bite/graze/scratch/nail + $oozing/$swollen/angry
    - phlegm/sputum/mucus + green/yellow/brown
    - =infection ?
    - $urine + smell/stink/fire/glass
    - throat + white/razor/red/angry ! $radiotherapy
    - earache
    - ear + $pain
    - tonsil ! removed/stone/cancer/out/canker
    - got/have/caught a cold + i/ive/im + chemo
    - $urine + knives/needles/acid/scalding/murky/foul/fishy ! pins
    - green/yellow + snot/catarrh/gunk ! $eye
    - finger/toe + throbbing + $red/$hot/$swollen
    - $red + $swollen/puffy/bulging + $pain/$hot !! $radiotherapy/=hands/=feet/palm/sole/$mouth/$flush
    - $red + $hot/hard + $pain !! $radiotherapy/=hands/=feet/palm/sole/$mouth/$flush
    - $red and $swollen/inflamed/bulging ?
    - =area/=site + $hot/$swollen + $pain/$red !! $radiotherapy/$flush
    - green/yellow ... stuff/substance/discharge/goo/fluid + smelly/foul/coming/leaking/oozing
    - $eye + $red + $pain + light/vision/one/left/right
    - kidney + $pain
    - $joint + $hot/$red + $swollen
    - dog/cat + bit/bitten + me/$arm/=hand/finger
    - a/this/the/big =boil ! to/on ... =boil
    - toenail/fingernail/cuticle/toe/finger + oozing/pus/=infected/festering
    - $skin_break + gone/turned/looks nasty/bad/yellow/green/septic/manky/funny
    - =sore/ulcer/blister/toe + smelly/oozing/pus/festering ! $mouth
    - $skin_break + $red/$hot/$swollen/$oozing/puffy/throbbing/nasty/tender & $low_immunity
    - nail/toenail/fingernail/toe/finger/thumb/gum/patch/=area/=crack/heel/pile + $red/$swollen/$oozing/throbbing & $low_immunity
    - $skin_break + $red/$hot + $swollen/puffy/$pain/bigger/ring/$tight ! $radiotherapy/$flush/face
    - $skin_break + $red + $hot ! $radiotherapy
    - $skin_break + $oozing/throbbing/festering/=septic ! smell
    - $skin_break + not/wont heal
    - whitlow/paronychia/carbuncle/impetigo/=sinusitis/strep/mrsa/=conjunctivitis/pyelonephritis/meningitis/osteomyelitis/erysipelas/staph/dysuria
    - sinus/sinuses + $pain/green/yellow
    - $swollen/lump + $pain + back passage
    - $swollen/lump + $pain + anus/bum/bottom/rectum
    - got/have/caught/streaming/stinking a/heavy =cold & $low_immunity ! $relative/husband
    - covid test + positive/lines
    - tested positive ! gene/brca/receptor/her/pregnancy/node/ana/hla/drug/lynch/chek/palb/estrogen/oestrogen !! recovered/antibodies/negative/mutation
    - $skin_break + full/filled + yellow/green/white
    - $eye + glued/gummed/stuck/crusted + green/yellow
    - glands up/$swollen + swallow/throat
    - finger/toe/thumb + fat/$swollen/puffy + round/around/by/beside nail
    - =sore on + smell/$oozing ! $mouth
    - swallowing razor/glass/knives
    - =boil/=boils under/on/in/near $body_part/groin/bum/bottom
    - =boils + $body_part/groin/bum/bottom
    - got/have/caught coronavirus/corona/rsv/norovirus
    - pink eye
    - c diff
    - dipstick + positive/nitrites
    - pustules + $red/$swollen
    - toenail/fingernail/heel + smelly/seeping/oozing
    - stepped/stood/trod on nail/glass/needle
    - stepped/stood/trod on rusty
    - $skin_break + not ... better + antibiotic/weeks
    - ulcer/=sore/scab + =draining
    - =sore not/wont heal
    - injection site + $hot + hard/$oozing
    - $vagina + $swollen + $red + $pain
    - $pain in/on ... throat ! $radiotherapy/swallow
    - $pain throat ! $radiotherapy/swallow
    - $swollen + $pain + finger + cant move/bend
    - $skin_break/split/crack + wont heal ! $mouth/nail
  sources:
    - 'The Christie NHS Foundation Trust: Infection and fever advice. https://www.christie.nhs.uk/patients-and-visitors/services/acute-oncology/infection-and-fever-advice'
    - 'University Hospitals Birmingham NHS Foundation Trust: Acute Oncology Service. https://www.uhb.nhs.uk/services/cancer/patients-and-visitors/acute-oncology-service-aos'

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
    - $wound/$line + $red/$hot/$oozing/pink
    - $wound + $swollen/throbbing ! squishy/sloshing/seroma/soft/ripples
    - $line + $swollen/puffy/$pain/burning/stinging/blister
    - scar + $hot/$oozing/angry/inflamed
    - scar + $red + $swollen/spreading/$pain
    - $arm + $red/$hot ! $rash
    - $breast/$armpit + $red/$hot ! $rash !! $radiotherapy
    - $arm/$breast/$armpit/=hand/skin + $red + $hot + $swollen
    - $breast/$armpit + pus/oozing/=infected
    - $breast + $hot + $swollen ! $flush
    - cellulitis/mastitis/lymphangitis
    - red streak/=line/=lines/track/stripe/trail
    - $red + spreading/creeping/tracking
    - $breast + $swollen + $sudden/quickly/rapidly
    - haematoma/hematoma
    - $line/$wound + $odd/yellow/green/crusty/wet/soaked/fluid/sticky/lump/cloudy/pink/fire ! bruise/dissolved ! squishy/sloshing/seroma/collecting/$numb
    - $line/$wound ! closed/when/shower/swim/removed/removal/flush/change/fitted/charging/dissolved/$fine !! its/it/all/theyre $fine !! pleased/happy/glad/relief ! put/putting in ! wear/getting/having/sleep/bra/seatbelt ! accessed ! where $wound was ! knit/crochet/sew ! dry/cool/flat/dissolve/fading ! how long ! nothing $odd/$complaint ! =taken/=are out ! sealed/knitted/holding ! no bother/trouble/problem ?
    - $wound + more/worse/increasing + $pain
    - scar + yellow/green
    - $arm/$breast + $red + $hot
    - $wound/$line/scar + stuff/liquid/something coming/leaking
    - $wound/$line + $pain + touch/worse/new/more
    - $breast/$operated_area + twice/double size
    - $breast + $swollen + dark/purple/black/football/melon
    - $arm + pink/scarlet/crimson + $hot/$swollen/$pain/bright
    - $arm + $red + $hot
    - $breast + $red + $hot + $sudden/hard/spreading
    - $arm + bright pink
    - $breast/$armpit + bright pink !! $radiotherapy
    - chemo/drip/infusion/drug + leak/leaked/leaking + skin/$arm/=hand/vein
    - extravasation
    - bit/bitten/bite/scratched/stung/cut/burnt + lymphoedema/lymphedema ! avoid/if/prevent ! a/wee/little bit
    - mastectomy/lumpectomy/operated/surgery side + $red/$hot/=boiling/$oozing
    - $wound/$line/scar/$breast + =boiling/roasting/scalding/=radiating
    - $red + past/beyond/outside ... line/mark/outline
    - $red + $worsening/bigger/growing ! $radiotherapy/$hands_or_feet
    - expander/flap/seroma + $red/$hot/$oozing
    - trouble/problem/issue with $line/$wound
    - spread/spreading/gone ... past/beyond/outside ... =line/mark/outline
    - hard + purple/black & $breast
    - $swollen/stinging/burning + where ... drip/cannula/needle was
    - scar + puffy/$swollen + burning/throbbing
    - $wound/$line + wont/not stay dry
    - wound/incision/port/picc/=line/site infection ! $prevention/about
    - foul/smelly/purulent/green/yellow/cloudy drainage
    - =redness + =heat/=warmth/=doubled !! $radiotherapy/$flush/$hands_or_feet/face
    - graft/navel/flap + rotten/$oozing
    - belly button + $oozing
    - $radiotherapy + odor/odour/pus + weeping/crust/yellow
    - $red + crept/=reached
    - $breast + $sudden + huge/pale/cool/cold
    - $breast + doubled in size
    - $skin_break + infection/swelling up
    - $skin_break + $swollen + $pain/$red
    - since/after drain came/come out + $oozing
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
    - $line/=drain/stitch ... fell/fallen/pulled/slipped out/loose
    - $wound/scar/nipple/flap + black
    - implant + exposed/showing/poking
    - dehiscence
    - $wound/scar + not/wont heal/healing/close/closing
    - $wound/scar + gap/edges/unzipped
    - see inside + $wound/scar
    - $line + out/cracked/split/snapped/longer/moved ! taken/removed/when !! happy/relief/hooray ! finally ! out last month/year
    - see + implant/expander/mesh
    - cut + open/opened/gaping/apart + $surgery/$breast
    - $wound/scar + unravelled/unravelling/=parted/=parting/splitting/bust/busted/gape/tore/crater
    - $wound/scar + given/gave/giving way
    - $wound/scar + come/came/coming/pulling away/unstuck
    - see + flesh/fat/tissue/muscle + $wound/scar
    - see + bottom/inside/into/through + $wound
    - =cut + undone/apart/gaping/reopened/unravelling/burst/split ! hair/ends
    - glue/tape/strips + off/away/lifted & open/gaping/apart
    - edges + together/apart/separated/gaping
    - implant/expander + visible/through/sticking
    - mastectomy/lumpectomy/reconstruction/diep + popped/burst/split/come/came open/apart
    - flap + dark/dusky/cold/purple/blue/pale
    - $wound/scar + broken/breaking/broke down/open
    - $wound & its open/gaping
    - hole/gap/opening/split + opened/appeared/formed + $surgery/$breast/$armpit
    - pulled/yanked/ripped/tugged/knocked/tore $line/$wound out/open/loose
    - $line/=drain + dislodged/disconnected/displaced
    - new/reconstructed/rebuilt $breast + dark/dusky/black/purple/blue/cold
    - edges + pulled/pulling/come/coming away
    - tube fell/fallen/came/come/pulled/slipped out
    - felt pop/rip/tear + gap/hole/open
    - $line + cracked/split/snapped/broke/kinked
    - $line/=drain/stitch ... came/come/coming loose
    - $line/=drain/stitch ... came/come/coming out ! when do/does/will/can ! =come/=coming out tomorrow/next/soon ! at clinic !! neat/healed/healing/happy/relief/hooray ! finally !! clean and dry ! out last month/year
    - skin + expander/implant + black/dusky
    - $wound not/wont hold
    - necrotic/necrosis/gangrene/dehisced ! fat/jaw/tumor/tumour/comedo
    - skin + =dying
    - expander + exposed/showing/poking
    - hole/opening/tunnel + deeper/deep/junction/scab/scabby ! carpal/dark/black/depression/sad/breath
    - hole in $breast/$arm/$leg
    - $wound wont/not stay closed/shut
    - skin + wont/not close
    - stitch + =drain + broke/snapped
    - open =sore/ulcer/=cut/gash ! $mouth
    - $skin_break + reopened/gaping
  sources:
    - 'Breast Cancer Now: Side effects of surgery. https://breastcancernow.org/about-breast-cancer/are-you-having-breast-cancer-treatment/surgery/what-are-the-side-effects-of-surgery'
    - 'Royal Surrey NHS Foundation Trust: Oncology Treatment Hotline. https://royalsurrey.nhs.uk/cc-treatment-hotline'
