const setOf = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/))

/** They say what is wanted, or join the sentence, and are never part of a place's name. */
const FILLER_WORDS = setOf(`
  pg pgs paying guest hostel hostels coliving co living flat flats apartment apartments studio house
  houses home homes villa villas bungalow mansion farmhouse duplex penthouse room rooms bed beds
  bedroom bedrooms bhk rk property properties accommodation stay rent rents rental rentals lease let
  furnished unfurnished semi fully independent gated single double triple sharing shared private
  girls boys ladies gents women womens men mens male female family families bachelor bachelors
  student students couple couples working pet pets friendly cheap budget affordable luxury best good
  nice big small spacious available facing view ac wifi food parking no without broker brokerage
  under below above upto less than between rs rupees k lakh lakhs per month monthly
  in at near nearby around close next to by on off opp opposite behind beside from of for with and or
  the an i me my want need looking find search show any area areas side locality location pin code
  pincode india mein ke ki ka paas pass liye chahiye kiraye kamra ghar makan
  में के की का पास लिए चाहिए किराए किराये पर कमरा घर मकान फ्लैट पीजी`)

/** After a name, they make it another place's: Saket Nagar is not Saket. */
const NAME_ENDINGS = setOf('nagar vihar puri puram pura bagh ganj colony enclave town')

/** A road is named for the town that it leads to, which may be far away. */
const ROADS = setOf('road highway expressway bypass marg street lane avenue')

/** Nearly every address has these, so the database's `address_terms_of` leaves them out. */
const ADDRESS_PARTS = setOf(`
  cross main block sector phase stage floor plot tower wing building layout extension st nd rd th`)

/** Every town has these, so they point nowhere alone. */
const LANDMARKS = setOf(`
  metro railway station bus stand stop depot airport bridge flyover signal junction circle chowk naka
  gate mall market bazaar park tech it business lake beach sea hill hills garden gardens temple church
  school public college university campus hospital bank office post police stadium society complex
  city village gaon centre center central north south east west old new greater outer inner ring`)

/** Landmarks that often bear the name of some other town. */
const NAMED_FOR_TOWNS = setOf('bazaar bank gate public hospital')

/** Filler words that also end the names of buildings. */
const BUILDINGS = setOf('apartments homes house villa villas mansion')

export const isBuilding = (word: string): boolean => BUILDINGS.has(word)
export const isNamedForATown = (word = ''): boolean => NAMED_FOR_TOWNS.has(word)
export const isFillerWord = (word: string): boolean => FILLER_WORDS.has(word)
export const isNameEnding = (word = ''): boolean => NAME_ENDINGS.has(word)
export const isRoad = (word = ''): boolean => ROADS.has(word)
export const isLandmark = (word: string): boolean => LANDMARKS.has(word)
export const isNumber = (word: string): boolean => /^\d/.test(word)

/** Whether the word could tell one place from another. */
export const isDistinctive = (word: string): boolean =>
  word.length > 1 &&
  !isNumber(word) &&
  ![FILLER_WORDS, NAME_ENDINGS, ROADS, ADDRESS_PARTS, LANDMARKS].some((words) => words.has(word))
