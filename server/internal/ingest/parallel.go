package ingest

import (
	"runtime"
	"sync"
)

// runInParallel calls work with each index below count, on every CPU, and waits for the calls.
func runInParallel(count int, work func(index int)) {
	workerCount := runtime.GOMAXPROCS(0)
	var workers sync.WaitGroup
	for worker := range workerCount {
		workers.Go(func() {
			for i := worker; i < count; i += workerCount {
				work(i)
			}
		})
	}
	workers.Wait()
}
