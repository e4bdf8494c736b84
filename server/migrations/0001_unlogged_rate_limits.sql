-- Counters need no crash safety, and an unlogged write does not wait for the disk.
ALTER TABLE "rate_limits" SET UNLOGGED;
