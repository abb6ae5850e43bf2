- id: vaginal-bleeding
  sideEffect: Unexpected vaginal bleeding
  redFlag: true
  urgency: care_team
  explanation: Some hormone therapy thickens the lining of the womb. Bleeding after the menopause or between periods often has a harmless cause, but it always needs checking.
  behaviour:
    - Note when it started and how much there is.
    - Use pads instead of tampons.
    - Call the emergency services if you soak a pad every hour or feel faint.
  keywords:
    - $vagina + $blood
    - =spotting
    - $blood + menopause/postmenopausal/knickers/pants/underwear/sex/tamoxifen
    - $blood + between periods
    - period + came/come/started back/again + tamoxifen/years/letrozole/anastrozole/menopause
    - period + after ... years
    - brown/pink/bloody/rusty/pinkish/brownish/reddish ... discharge ! nipple/$wound/$eye/nose
    - aunt flo + years/menopause
    - not =bled + years & =period/$blood
    - $blood + womb/uterus/pad/liner
    - period + years + again/back/started
    - $vagina + pink/brown/pinkish/brownish/reddish/staining
    - $blood + gusset/panties/undies/intercourse
    - period + postmenopausal
    - period + after/past/through menopause
    - pink/brown/red + knickers/underwear/panties/gusset/liner
    - red/pink/brown + pants/knickers + show/stain/staining/mark/smear
    - brown/pink/red + wipe/wiped + tamoxifen/menopause/front
    - =period/=periods & im/am/aged/at/shes $postmenopausal_age !! =period/=periods ... stopped/ended/finished
    - =period + why/shouldnt + having/have/getting ! not
    - =period/=periods + $sudden + started/back/returned
    - =period + after the change
    - =having =periods again
    - no/not =period/=periods + years & pink/brown/flooding/$blood ! =blood test/work/pressure
    - =period + hysterectomy/oophorectomy
    - red/watery/dark discharge ! nipple/$wound/$eye/nose
    - bloody/pink/brown/red show
    - like a =period ! cramp/$pain
    - sanitary/tampon/tampons + need/needed/using/wearing & menopause/change/postmenopausal/tamoxifen
    - rusty/pink/brown + mark/marks/tissue + knickers/front
    - not/no =period + since/years & one/it started/back/returned & tamoxifen/letrozole/anastrozole/exemestane/menopause
    - metrorrhagia/menorrhagia/pmb
    - menstruating + $postmenopausal_age/menopause/again
    - =staining + tamoxifen/menopause/underwear ! $tooth/nail/sweat
    - to/i =spot + tamoxifen/letrozole/anastrozole/exemestane/aromasin/arimidex/femara/period
    - not/no ... =period + years & needed/need pad/tampon
    - =period/=periods/menses/menstrual + heaviest/flooding/nonstop/uncontrollable ! $flush
    - =period $unstoppable
    - =period/=periods/menses/menstrual + very/extremely/so/really/super/unusually/abnormally/as heavy
    - breakthrough/irregular/abnormal/unexpected/uterine/intermenstrual =bleeding/=bleed
  sources:
    - 'Mayo Clinic: Tamoxifen side effects. https://www.mayoclinic.org/drugs-supplements/tamoxifen-oral-route/side-effects/drg-20066208'
    - 'IBIS trials: Tamoxifen. https://www.ibis-trials.org/thetrials/trialtreatments/tamoxifen'

- id: new-lump
  sideEffect: A new lump or breast change
  redFlag: true
  urgency: care_team
  explanation: Many new lumps turn out to be scar tissue, fluid or a cyst. A lump, dimpled skin or a change in the nipple still needs to be examined, without waiting for your next check-up.
  behaviour:
    - Note where it is and when you first noticed it.
    - Try not to keep pressing it.
    - Ask someone to come with you to the appointment.
  keywords:
    - lump/nodule ! fluid/seroma/removed/squishy/$food/mattress/coal ! lump out/gone/shrunk/shrinking ! lump they took out ! lump =taken out ! lump node ! shrink ... lump/nodule
    - =mass/=bump/knot/thickening/pea + $breast/$armpit/neck/collarbone/scar
    - nipple + discharge/leaking/inverted/inward/pulled/$blood/crusty/fluid/oozing/sunken/retracted
    - dimpling/dimpled/puckered/puckering ! scar/$wound
    - orange peel + skin/$breast
    - gland/node $swollen/enlarged/hard ! $arm
    - $swollen/enlarged/hard ... gland/node ! $arm/=hand/removed/since/after
    - felt/feel/found/noticed something + $breast/$armpit/scar/neck/collarbone
    - hard/firm/thickened ... spot/area/bit/patch/thing/ball/marble + $breast/$armpit/neck/collarbone/scar
    - nipple + $odd/changed/retracting
    - nipple + =turned/=turning/=gone/=going in
    - dent/dip/indent + $breast
    - something hard/firm + $breast/$armpit/neck/collarbone/collar/scar
    - marble/grape/walnut/bean/pebble/gristle/growth/bulge + $breast/$armpit/neck/collarbone/scar ! hair/fluid/soft
    - nipple + weeping/scaly/scabby/flattened/inwards/stain/milky
    - $breast + pitted/puckers/dented/tethered
    - new/another/found/noticed ... lump ! no lump
    - nipple + =gone/=going/=turned/sucked/drawn/tucked + inside/flat
    - gland/glands + up/raised/bigger + neck/$armpit/groin/collarbone
    - nipple + $rash/eczema/ulcer/=sore + wont/not heal/go/clear
    - $swollen/bulge/fullness + collarbone/clavicle ! $radiotherapy
    - $breast + changed/changing/different shape ! $radiotherapy/$surgery
    - nipple + wet/damp/stain + bra
    - something + in/on + other/good $breast
    - =bumps/=beads/=nodules + along/on/near/by scar
    - ridge/=hardness/=thickness + $breast + felt/found/new/noticed ! $radiotherapy
    - =mass/=bump/knot/pea/$swollen + collar bone
    - stuff/something/liquid/milk/gunk + from/out + nipple
    - node/gland + neck/$armpit/groin + big/bigger/large/hard/popped
    - something/thing + growing + scar/$breast/$armpit/neck/$chest
    - peau dorange
    - lymphadenopathy/galactorrhea/galactorrhoea
    - palpable/firm/hard/round/new/found/felt/feel/noticed ... =mass ! muscle/bone/body
    - nipple/areola + flaking/flaky/crust/crusting/scab/scabs/ulcer/eroding/eczema/=bumps/caving/disappeared/dragged/slit ! $radiotherapy
    - areola + $oozing/$rash/raw/changed ! $radiotherapy
    - $breast/duct + discharge/leakage
    - drops/fluid/liquid/wet + from/over ... nipple/duct
    - =sore/=sores/ulcer on/into $breast ! $radiotherapy/$surgery
    - $breast + sucked/caved/pulled/pulling in/inward/upward
    - $breast feels/looks different ! $radiotherapy/$surgery
    - divot/crease + $breast + new/formed/shows/noticed
    - ball/knot in/inside/below/behind/under $breast/$armpit/ear/jaw/collarbone
    - new ... hard/firm spot/area/patch/swelling
    - hard/firm ... =bumps/=beads/swelling + $wound/scar/$breast/neck/$chest
    - =bumps + hard/firm + along
    - growth on/in $chest
    - node/gland + collarbone/clavicle/rubbery/growing ! $radiotherapy
    - rubbery + swelling/moves
    - lumpy + new + hard
    - =sore + scar + growing
    - =mass ! muscle/bone/body/church/sunday/index/general/media ?
    - =bump/knot/bulge + growing/grown/grew/bigger/larger
    - =growth on/in/under + growing/grown/grew/bigger/larger ! hair/nail
    - =bump/knot/ball/rock/pea/marble + under/beneath skin ! $line
    - =bump/knot + hard/firm/immovable/painless ! $belly/hair/muscle
    - =bumps/bulge/rock/stone + in/on/inside ... $breast/$armpit !! $radiotherapy/$itchy/$red/rash/expander
    - new bulge/=growth ! hair/nail/scalp/lash/brow
    - hard/firm/solid + not/wont move + $breast/$armpit/skin/cyst/rock/neck
    - =size of ... pea/marble/grape/walnut/almond/egg/golf ?
    - pea/marble/grape/walnut/almond/egg =sized ?
    - $swollen lymph ! $arm/=hand/removed/since/after
    - lymph ... $swollen/enlarged ! $arm/=hand/removed/removal/since/after/drainage
    - lymph/node + neck/groin/jaw + $swollen/feel/found/noticed/there ! removed/removal
    - =swelling/=swollen/enlarged + neck ! $radiotherapy
    - $breast bigger/larger than + other/left/right + recently/$sudden/noticed/gotten/become/developed
    - $breast + thicker/denser/lumpier/discoloration/discolouration !! $radiotherapy
    - $breast + leak/lactating ! implant/expander/$wound
    - droplet/drop/drip/milk/clear + from ... nipple/duct
    - dent/indentation + lump/cancer
    - noticed/new/see/noticeable change/difference in/to ... $breast ! $radiotherapy/$surgery
    - mole + changed/changing/growing/bigger/darker/$blood
    - =change in $breast ! $radiotherapy/$surgery/cancer
    - hard/firm ... bead/button/ball/bb/=growth + scar/$breast/$armpit/skin/scalp/rib
    - $breast + cellulite
    - dent/divot + raise/lift $arm
  sources:
    - 'Breast Cancer Now: Breast cancer recurrence symptoms. https://breastcancernow.org/about-breast-cancer/diagnosis/breast-cancer-recurrence/breast-cancer-recurrence-symptoms/'

- id: jaw-problems
  sideEffect: Jaw pain or loose teeth
  redFlag: true
  urgency: care_team
  explanation: Bone-strengthening treatment can, rarely, stop the jawbone healing. Jaw pain, loose teeth or bone showing through the gum need checking early.
  behaviour:
    - Tell your dentist too, and mention any bone treatment.
    - Keep your mouth clean with a soft brush.
    - Speak to your team before having a tooth out.
  keywords:
    - jaw/jawbone + $pain/$swollen/$numb/heavy/exposed/problem
    - $tooth + loose/wobbly/wobbling/fell/falling
    - toothache
    - bone + gum/exposed/socket
    - socket/gum/extraction + not/wont heal/close
    - osteonecrosis/onj/mronj
    - jaw/jawbone ! $fine ?
    - $tooth + moving/moves/wiggly/wiggles/wobbles/rocking/crumbling/broke/broken/=breaking/=cracked/abscess
    - lost/losing $tooth
    - dental $pain
    - cheek/face + $swollen + $tooth
    - gum + hard/sharp/white + poking/sticking/showing
    - gum + hole/crater/pus
    - $tooth + $pain ! brush/clean
    - bone + showing/poking/sticking/visible/see/piece + $mouth
    - chin + $numb
    - $tooth + shifting/shifted/drifting/loosening/lifting
    - mandible/maxilla + $pain/$swollen/exposed
    - jaw + destroyed/deteriorating/crumbling/rotting
  sources:
    - 'Cancer Research UK: Jaw problems (osteonecrosis) and cancer treatment. https://www.cancerresearchuk.org/about-cancer/treatment/bisphosphonates/side-effects/jaw-problems'
