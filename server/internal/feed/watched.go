package feed

import "sync"

// watchedPayload notifies any number of goroutines of a replacement, without waiting for any of them.
type watchedPayload struct {
	mutex   sync.RWMutex
	payload *Payload
	changed chan struct{}
}

func (w *watchedPayload) watch() (*Payload, <-chan struct{}) {
	w.mutex.RLock()
	defer w.mutex.RUnlock()
	return w.payload, w.changed
}

func (w *watchedPayload) replace(payload *Payload) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	close(w.changed)
	w.payload, w.changed = payload, make(chan struct{})
}
