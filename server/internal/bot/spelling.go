package bot

// Shorter words are too often one edit away from an unrelated word.
const minCorrectedWordLength = 6

// wordCounts is the vocabulary of our own content.
type wordCounts map[string]int

// correctSpelling returns the most frequent known word within one edit of word, else word.
func (counts wordCounts) correctSpelling(word string) string {
	if len(word) < minCorrectedWordLength {
		return word
	}
	best := word
	for _, candidate := range listSingleEdits(word) {
		if counts[candidate] > counts[best] {
			best = candidate
		}
	}
	return best
}

// listSingleEdits keeps the first letter, which is rarely mistyped.
func listSingleEdits(word string) []string {
	var edits []string
	for index := 1; index < len(word); index++ {
		head, tail := word[:index], word[index:]
		edits = append(edits, head+tail[1:])
		if len(tail) > 1 {
			edits = append(edits, head+tail[1:2]+tail[:1]+tail[2:])
		}
		for letter := 'a'; letter <= 'z'; letter++ {
			edits = append(edits, head+string(letter)+tail, head+string(letter)+tail[1:])
		}
	}
	return edits
}
