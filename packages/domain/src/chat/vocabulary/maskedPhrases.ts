import { splitList } from '../keywords/parseKeyword';

/** Wording in which a warning word is not a warning sign. */
const HARMLESS_USES = splitList(`
  $abstract_noun collapse, $abstract_subject collapse/=dead/=died/=dying/=confused/=fallen/haemorrhaging,
  $abstract_subject =taken/=had tumble/fall, $abstract_noun =took tumble/fall, =collapsed vein,
  paralysed/paralyzed by/with $afraid/anxiety/nerves/indecision/grief,
  =paralysing/=paralyzing $afraid/anxiety/depression/grief,
  =drowning in laundry/washing/debt/emails/housework/forms/advice/grief,
  suffocating/smothering me with, smothered/suffocated by family/love/kindness/attention,
  =shaky about going/starting/tomorrow/scan/results/work, when/if i/he/she =stroke/=strokes,
  nearly/almost gave me a stroke, news/diagnosis/results knocked/took breath, =bleeding/=bled us/them dry,
  to get =blood out of me/vein, cant walk past mirror/shop/bakery,
  =taken too much on lately/recently/at, =taken too much on this week/month,
  feel/felt terrible/awful/dreadful/horrible/bad that i/my/im/they/he/she,
  shingles/pneumonia/covid vaccine/vaccination/jab/shot/booster,
  what/which/any/some/use/used/using/need/buy/tried eye =drops, are/r you/u alive, roll/sided die,
  that/if/think/hope/scared/worried/when =ill be/never/ever/lose, set/adjust/convert $temperature,
  $temperature in/of house/bedroom/room/oven/fridge/pool, cough has =cleared,
  blind eye to, =sweating =blood over, took my breath away how, bit/bite my tongue when she/he/they said,
  swallow my pride, laptop/phone/engine/computer is running hot, battery/phone keeps dying,
  kids/children are better off at/staying, at peace with going flat, look/looks like death without,
  verge/brink/edge of $vomit, wish/urge/need to $vomit,
  overdose on movies/films/podcasts/crisps/fruit, overdose on christmas/old/mince movies/films/pies,
  passed out $food/cupcakes/sweets/presents/cards, blacked out window/room/bedroom, cut myself slice/piece,
  cut myself big/small slice/piece, useless/lazy lump, =faint pink/white/brown/whiff/scent/scar,
  salad =dressing, =dressing gown/table/room/up, dropped a stitch, puff pastry, =blood orange juice,
  =blood is thicker than water, =shaking up routine,
  song/music/film gives/gave me =chills/=shivers/goosebumps, shower/bath/sink/kitchen =drain,
  red/yellow/blue/purple/pink/grey/gray/black/green/orange/brown $belonging, $number gray/grays/gy,
  drop/dropped few/some/several stitches, =coughing/=cough up for another/new/parking/wig,
  avoid/prevent $complication, avoid getting/becoming $complication, dog/cat/puppy $vomit,
  dog/cat/puppy has/keeps $vomit,
  im/so/just glad/happy/lucky/grateful to be alive, tired/sick of living on $food,
  =opened/=opening/=open up to friend/counsellor/therapist/family/someone/$carer_subject, =opened/=opening/=open up about how/feelings,
  burst into tears/song, =popped in to, =popped into town/work/shop, im =torn about/between, we split up,
  =faint hope/ridge/metallic/memory/tan/bruise,
  =bloody fed/knackered/tired/nightmare/week/hell/thing/flushes/parking/cancer/brilliant, =bloody hot flush/flash,
  nothing =fits, stress/urge incontinence, glass of port, in =stitches with/over friend/sister/girls/buddy,
  laptop/computer/phone/printer wont wake, lawn/grass/leaves =has/=have =gone yellow, =dead to the world by,
  cant feel/find/see any =lumps/=lump/=redness, =veins =are hard/difficult to find, =shaking up diet/exercise/meals,
  good for the/my =blood, build/boost =blood up, dropped off in chair,
  =wants/=likes/=prefers/=painted/=wearing grey/gray/blue/yellow/purple/red/black, a =blood orange,
  =cut =bled for few seconds, my brain =is =dead, sit/sat on black/red stool,
  cough syrup/medicine/mixture/suppressant/pearls/lozenge, =confused/=confusion as to/too, =confused on how/what/which,
  =confusion about/over/regarding, overwhelmed and =confused, =confused and overwhelmed/wondering/wondered,
  risk/risks/chance/chances/tendency of/for $complication/=stroke/=strokes, donate/donating =blood,
  =in the/my/your =blood, =blood and iron, yeast =infection, age/sun/liver =spots, $severe insomnia/acne/dryness/anxiety,
  $severe hair loss/thinning, $severe mood swings, in a heartbeat, =faint of heart, come/comes/coming =back =is,
  cant speak highly, cant speak for others/everyone/everybody/anyone/anybody/you, give/giving/gave a speech, hot tub,
  at the end of it all, im asking for my mum/mom/mother, what $temperature do i wash/bake/cook/iron/roast,
  fence/shelf/shed/wall collapsed, market/prices/shares =took/=had fall/tumble, usb/charging/hdmi port
`);

/** "Is this normal?" must not satisfy the exclusion in a keyword such as `$chest ! $fine`. */
const REASSURANCE_QUESTIONS = splitList(`
  =is that/this/it $fine, =is that/this/it still $fine, if/whether/hope its/thats $fine,
  if/whether/hope that/this/it is $fine, does that/this/it sound/seem/look $fine
`);

/**
 * Unlike a fixed expression, a masked phrase hides its words from red flags only, so "my confidence has
 * collapsed" still matches the topic for confidence.
 */
export const MASKED_PHRASES = [...HARMLESS_USES, ...REASSURANCE_QUESTIONS];
