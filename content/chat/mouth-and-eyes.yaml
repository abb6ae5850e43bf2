- id: sore-mouth
  sideEffect: Sore mouth
  therapyTags: [chemotherapy, targeted]
  profileSideEffect: sore_mouth
  linkedSideEffects: [sore_mouth]
  explanation: The lining of your mouth renews quickly, so treatment can leave it tender or ulcerated, often about a week after chemotherapy. It usually heals. Let your team know, as sores can become infected.
  selfHelp:
    - Clean your teeth gently after meals with a very soft brush.
    - Choose soft, moist food and let it cool.
    - Avoid anything sharp, salty, spicy or acidic.
  homeRemedies:
    - Rinse with a glass of warm water and a pinch of salt, then spit it out.
    - Suck an ice lolly or a piece of frozen melon.
    - Keep your lips soft with a plain balm.
  behaviour:
    - Look in your mouth each day for sores or white patches.
    - Avoid alcohol, smoking and mouthwash that contains alcohol.
    - Leave dentures out when you can, and clean them well.
  callTeamIf:
    - You have ulcers or white patches.
    - Pain makes it hard to eat or drink.
    - You have a temperature or feel unwell.
  followUp:
    question: Can you still drink?
    answers:
      - label: Yes, though it is sore
        redFlagTopicId: null
      - label: It hurts too much to drink
        redFlagTopicId: dehydration
      - label: Yes, but I have a temperature
        redFlagTopicId: fever
  keywords:
    - $mouth + $pain/raw/burning/sting/fire/cracked/$red/cuts/shredded/$blood
    - ulcer/mucositis/stomatitis/canker ! $belly/peptic/gastric/$leg/skin
    - $mouth + ulcer/thrush
    - $mouth + white/$red + patches/coating/=spots/=bumps/film/fuzzy/dots
    - inner/inside cheek + patch/=spots/=bumps/lesion/$pain/ulcer/raw
    - $pain to eat/chew
    - $mouth ! =mouthful/=mouthfuls ! oral $medicine/$therapy ?
    - sting/$pain/burn + brush/toothpaste
    - $mouth + scalded/burnt/coated/furry/=sores/split/inflamed
    - =sores + cheek
    - spicy/acidic + sting/burn + eat/food
    - $mouth + blisters/tender/ripped/razor/stingy/smarts/grazed
    - corners + $mouth + split/cracked
    - toothpaste/juice/crisps/vinegar + sting/burn
    - roof of mouth + $pain/raw/peeling
    - crisps/toast/eating/food + glass/razor/razors/knives + like
    - $mouth + blister
    - denture + rub/$pain
    - chew/chewing + $pain
    - cold/canker/mouth sore/sores
    - magic/miracle mouthwash
    - mouthwash/cheilitis/glossitis/gingivitis/aphthous ?
    - mouth wash/rinse ?
    - salt water/soda rinse
    - $mouth + irritated/irritation/sensitive/lesion/peeling
  sources:
    - 'UPMC Hillman Cancer Center: Sore mouth and throat care during cancer treatment. https://hillman.upmc.com/patients/community-support/education/miscellaneous/sore-mouth-during-cancer-treatment'
    - 'Leeds Teaching Hospitals NHS Trust: Unwell after treatment. https://leedsth.nhs.uk/services/leeds-cancer-centre/diagnostic-treatment-services/chemotherapy-and-immunotherapy/unwell-after-treatment'

- id: dry-mouth
  sideEffect: Dry mouth
  therapyTags: [chemotherapy]
  linkedSideEffects: [sore_mouth]
  explanation: Some treatments make saliva scarce or sticky. That can make talking and eating harder, and leaves your teeth with less protection.
  selfHelp:
    - Carry water and sip it often.
    - Moisten meals with gravy, sauce or yoghurt.
    - Brush with fluoride toothpaste twice a day.
  homeRemedies:
    - Chew sugar-free gum to get saliva going.
    - Let ice chips melt in your mouth.
    - Keep a small spray bottle of fresh water by the bed.
  behaviour:
    - Cut down on coffee and alcohol.
    - Breathe through your nose when you can.
    - Tell your dentist about your treatment.
  callTeamIf:
    - You notice white patches or cracks in your mouth.
    - Dryness makes it hard to swallow.
    - You are very thirsty all the time.
  followUp:
    question: Is there anything besides the dryness?
    answers:
      - label: No, just a dry mouth
        redFlagTopicId: null
      - label: I am passing much less urine
        redFlagTopicId: dehydration
      - label: I am extremely thirsty
        redFlagTopicId: extreme-thirst
  keywords:
    - $mouth/throat + dry/dryness/parched/sticky/cotton/sandpaper/desert/sahara/claggy ! oral contraceptives/$medicine
    - saliva/xerostomia/cottonmouth
    - no/not/lack/less ... saliva/spit
    - tongue + stick/stuck + roof
    - thirsty
    - $mouth + glue/glued/gluey/flipflop/carpet/sawdust/dust/chalk
    - parched
    - dry + sip/sipping
    - $mouth + no moisture
    - $mouth + bone dry
    - $mouth + velcro/tacky/pasty/gummy/leather/cardboard/budgie/birdcage/dried/arid ! taste
    - lips + stick/stuck + teeth/together
    - spit + thick/stringy/dried/gone
    - need water + swallow/talk/bed
    - $mouth + moist/moisten/wet
    - need water/drink + get ... down
    - hardly/barely/enough/little ... spit/saliva
    - stick/sticks to $mouth
    - $mouth + =dries/=drying
    - $mouth/throat + dryer/drier/driest
    - cotton mouth/balls + mouth/cheeks/tongue
    - biotene/xylimelts/oralieve/salivary
    - spit/saliva + glue/sticky/foamy/ropey/ropy/thick
    - too dry + chew/swallow/talk/speak/lick
    - food sticks + teeth/cheeks/roof
    - dry mouth/tongue + constant/severe/extreme/terrible/bad/night/wake/woke
  sources:
    - 'Cancer Council NSW: Dry mouth. https://www.cancercouncil.com.au/cancer-information/managing-cancer-side-effects/nutrition-and-cancer/treatment-side-effects-and-nutrition/dry-mouth/'

- id: taste-change
  sideEffect: Changes in taste and smell
  therapyTags: [chemotherapy]
  profileSideEffect: taste_change
  linkedSideEffects: [taste_change]
  explanation: Chemotherapy can make food taste metallic, bitter or of nothing much, and smells may seem stronger. Taste usually drifts back in the months after treatment ends.
  selfHelp:
    - Add flavour with herbs, spices or a marinade.
    - If meat tastes wrong, have eggs, beans, fish or cheese instead.
    - Serve food cool, when it tastes and smells milder.
  homeRemedies:
    - Eat with wooden or bamboo cutlery if things taste of metal.
    - Add a squeeze of lemon to food or water, unless your mouth is sore.
    - Rinse with lightly salted water before meals.
  behaviour:
    - Keep your teeth and tongue clean.
    - Come back to foods after a week or two, as taste keeps shifting.
    - Save your favourite meals for days when you feel well.
  callTeamIf:
    - You are eating much less or losing weight.
    - Your tongue has a white coating.
    - You are avoiding drinks because of the taste.
  followUp:
    question: Are you still able to eat and drink?
    answers:
      - label: Yes, even if I do not enjoy it
        redFlagTopicId: null
      - label: I can hardly drink
        redFlagTopicId: dehydration
  keywords:
    - taste/tasteless/tastebuds/=metallic/flavour/flavor/flavourless/dysgeusia
    - no/not/cant/lost ... taste/flavour/flavor/smell
    - taste + metal/=metallic/cardboard/funny/weird/odd/bland/bitter/salty/awful/wrong/different/nothing/off/strange/food/everything
    - $mouth + metal/pennies/coins/tinny
    - sense of smell
    - food + bland/cardboard
    - smell + different/strange/stronger/sensitive/weird
    - everything/food/water/tea/coffee/meat + salty/sweet/bitter/bland/soapy/chalky/vile/rank/chemical/sawdust/metal/tin/disgusting
    - taste buds
    - sucking/licking ... coin/penny/pennies/spoon/battery
    - food/everything/tea/coffee/water/chocolate + foil/copper/rust/rusty/iron/soap/ash/paper/plastic/wallpaper/rubber/tinny/nails + like/of
    - $mouth + copper/foil/rust/bitter/salty/soapy
    - palate + changed/off
    - smell + $odd/off/changed/awful/disgusting/everything/things ! $wound/$urine/scar/$line/sick/$belly/sweat
    - smell/scent/odour/odor/perfume ?
    - bland/salty/bitter/soapy/metal/cardboard/sawdust ! weather/box/cold/life/outlook ?
    - $lack taste/smell
    - aftertaste/ageusia
    - tang/tangy + $mouth/chemical/metal
    - $food/coffee/tea/wine/meat + horrible/vile/revolting/foul/wrong ! smell/sick
    - $food/coffee/tea/wine/meat not the same
    - sense/ability of/to taste/smell
    - taste + smell
    - taste + back/return/changed/altered/distorted/gone/dull/muted/horrible/terrible/bad/nasty/gross/sour
    - anosmia/parosmia/hypogeusia/phantosmia
    - nothing ... flavour/flavor
    - metal mouth
    - aversion + coffee/tea/wine/water/chocolate/sweet/smell
    - smell/taste or/and taste/smell
    - food + without taste/flavour/flavor
  sources:
    - 'Leeds Teaching Hospitals NHS Trust: Managing taste changes. https://leedsth.nhs.uk/patients/resources/department-of-nutrition-and-dietetics-managing-taste-changes'

- id: watery-eyes
  sideEffect: Watery or dry eyes
  therapyTags: [chemotherapy, targeted]
  explanation: Some treatments irritate the surface of the eye or the tear ducts, and losing lashes lets in more dust. Eyes can feel gritty and stream at the same time. It usually settles after treatment.
  selfHelp:
    - Dab tears with a clean tissue instead of rubbing.
    - Wear glasses in place of contact lenses for now.
    - Ask your team before putting any drops in your eyes.
  homeRemedies:
    - Rest a clean, warm flannel on closed eyes for a few minutes.
    - Wipe your lids with cotton wool and cooled boiled water.
    - Air your rooms, and keep fans from blowing on your face.
  behaviour:
    - Wear sunglasses in wind and bright light.
    - Look away from screens often, and blink.
    - Leave off eye make-up while your eyes are sore.
  callTeamIf:
    - Your sight is blurred or has changed.
    - An eye is red, painful or sticky.
    - Light hurts your eyes.
  followUp:
    question: Has your sight changed?
    answers:
      - label: No, I see as usual
        redFlagTopicId: null
      - label: An eye is red and sticky
        redFlagTopicId: infection-signs
      - label: Yes, suddenly
        redFlagTopicId: stroke-signs
  keywords:
    - $eye + watery/watering/streaming/dry/gritty/$itchy/$pain/running/runny/tearing/teary/sting/sand/scratchy/burning/twitching/leaking/weepy/$red
    - tears + not crying
    - blurry/=blurred/=blurring/blurriness
    - $eye ! keep/circles/look ?
    - $eye + running/pouring/wet/grit/sticky
    - look like ... crying + $eye
    - =tears + running/streaming + $eye/wind/reason
    - $eye keep ... water
    - $eye + drip/dripping/dabbing/wiping/welling/weep/sandpaper/crusty/irritated
    - people think ... crying
    - =tears + roll/rolling/pour/run + not sad/crying/upset
    - look like im crying
    - =tears keep running/streaming/rolling
    - tear duct/ducts
    - contact lens/lenses
    - =lids/eyelids + gritty/sticky/crusty/$pain/dry
    - $eye + parched/sandy/stingy
    - =tears + cold/wind/outside
    - =tearing ! $pain/skin/nail/hair/apart/paper/up/$vagina
    - epiphora/taxotears/blepharitis
    - artificial =tears
    - eye drops
    - =contacts + wear/dry/$pain
    - =tears + drip/dripping/make/produce ! sad/cry/upset
    - $eye + rub/dusty/dried/drier/dryness/irritation/gravel/goopy/bloodshot
    - blink/blinking + dry/dryness/constantly/time/scratchy
    - chopping/cutting/peeling onions + like
    - something/lash/eyelash/grit/sand ... in my $eye
  sources:
    - 'Cancer Research UK: Your eyes and cancer drugs. https://www.cancerresearchuk.org/about-cancer/cancer-in-general/treatment/cancer-drugs/side-effects/eyes'

- id: sore-swallowing
  sideEffect: Soreness when swallowing
  therapyTags: [radiotherapy]
  linkedSideEffects: [sore_mouth]
  explanation: Radiotherapy near the collarbone can irritate the throat and gullet. Swallowing may feel scratchy or lumpy for a few weeks. During chemotherapy, a sore throat can mean infection and needs a call.
  selfHelp:
    - Choose soft food such as porridge, soup and well-cooked scrambled egg.
    - Have small mouthfuls, with a sip of water between them.
    - Let hot food and drinks cool first.
  homeRemedies:
    - Soothe your throat with cold yoghurt or ice cream.
    - Gargle gently with warm, lightly salted water.
    - Blend fruit and milk into a smooth drink.
  behaviour:
    - Sit upright to eat, and for half an hour afterwards.
    - Keep away from smoke and alcohol.
    - Tell your radiographer at your next session.
  callTeamIf:
    - Food sticks, or you cough when you drink.
    - You are eating less or losing weight.
    - You have had chemotherapy in the last six weeks.
  followUp:
    question: How is swallowing now?
    answers:
      - label: Sore, but I can eat and drink
        redFlagTopicId: null
      - label: I cannot swallow drinks
        redFlagTopicId: dehydration
      - label: I have had chemotherapy lately, or feel unwell
        redFlagTopicId: infection-signs
      - label: My throat feels as if it is closing
        redFlagTopicId: severe-allergy
  keywords:
    - swallow + $pain/$cannot/burn/scratchy
    - throat + $pain/raw/scratchy/burning & $radiotherapy
    - throat + $pain + swallow
    - throat + raw/scratchy
    - food + stick/stuck
    - swallowing
    - lump in my throat + swallow/$radiotherapy
    - food/toast/bread/pills/tablets/eating/drinks + scratch/scrape/catch/$pain/burn/stick/sting + going/goes/way down
    - swallow/gullet/oesophagus/esophagus/throat + $pain/scratch/rough/raw/$tight & $radiotherapy
    - food/toast/bread + scratch/scrape/catch/stick + throat/$radiotherapy
    - food pipe + $pain
    - gullet/oesophagus/esophagus/windpipe + $pain/raw/scratchy
    - gullet/oesophagus/esophagus ?
    - $pain/scratch/scrape/sting + going/way down ! $leg/$arm/$back !! stairs/steps/hill/$joint
    - throat + rough/tender/$pain/scratchy + goes/going down
    - dysphagia/odynophagia/=oesophagitis/=esophagitis
    - gulp + $pain
    - food/mouthful + down slowly/slow
    - food pipe + raw/sunburnt/burn/$radiotherapy
    - throat + irritation/irritated/scrape/tender
    - throat/gullet/esophagus/oesophagus/swallow + irritated/sunburned/sunburnt/lumpy/lump/stuck/burn & $radiotherapy
    - throat/gullet/esophagus/oesophagus/swallow + $radiotherapy
    - pill/tablet/something/food + stuck/stick/lodged/catch/caught + throat
    - something in my throat
    - razor/glass/burn + going/way down ! stairs/$leg/$arm/$back/hill
    - food/bite/bread goes/going/travel down + feel/raw/slowly/$pain
    - $pain + when/to swallow
    - gullet/esophagus/oesophagus + irritated/inflamed
    - food + lumpy/scratchy + =going down
  sources:
    - 'Guy’s and St Thomas’ NHS Foundation Trust: Radiotherapy for breast cancer, side effects. https://guysandstthomas.nhs.uk/health-information/radiotherapy-breast-cancer/side-effects'
    - 'UPMC Hillman Cancer Center: Sore mouth and throat care during cancer treatment. https://hillman.upmc.com/patients/community-support/education/miscellaneous/sore-mouth-during-cancer-treatment'
