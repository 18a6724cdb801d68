package support

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/account"
	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/database"
	"saheli/server/internal/model"
	"saheli/server/internal/realtime"
)

const reopenPeriod = 7 * 24 * time.Hour

// GetThread returns her report with its replies. It returns REPORT_NOT_FOUND.
func (s *Service) GetThread(ctx context.Context, authorID, reportID uuid.UUID) (apigen.ReportThread, error) {
	db := s.DB.WithContext(ctx)
	report, err := database.TakeOr[model.Report](whereOwnReport(db, authorID, reportID), ErrReportNotFound)
	if err != nil {
		return apigen.ReportThread{}, err
	}
	replies, err := ListReplies(db, reportID)
	return apigen.ReportThread{Report: NewReportView(report), Replies: replies, CanReply: s.canReply(report)}, err
}

// Reply adds her reply, and reopens a closed report. Repeating input.ID changes
// nothing. It returns REPORT_NOT_FOUND, REPORT_REOPEN_EXPIRED or ID_CONFLICT.
func (s *Service) Reply(ctx context.Context, authorID, reportID uuid.UUID, input apigen.ReplyInput) (apigen.ReportThread, error) {
	reply := model.ReportReply{ID: input.ID, ReportID: reportID, AuthorID: authorID, Body: input.Body}
	err := s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) error {
		if _, err := account.LockOpenUser(tx, authorID); err != nil {
			return err
		}
		query := whereOwnReport(tx, authorID, reportID).Clauses(database.ForUpdate)
		report, err := database.TakeOr[model.Report](query, ErrReportNotFound)
		if err != nil {
			return err
		}
		if isStored, err := IsReplyStored(tx, reply); isStored || err != nil {
			return err
		}
		if !s.canReply(report) {
			return errReopenExpired
		}
		if report.Status == apigen.ReportStatusClosed {
			if err := reopenReport(tx, report.ID); err != nil {
				return err
			}
		}
		AnnounceReport(events, report)
		return tx.Create(&reply).Error
	})
	if err != nil {
		return apigen.ReportThread{}, fmt.Errorf("reply to report %s: %w", reportID, err)
	}
	return s.GetThread(ctx, authorID, reportID)
}

// ListReplies returns the thread of a report, oldest first.
func ListReplies(db *gorm.DB, reportID uuid.UUID) ([]apigen.Reply, error) {
	replies := []apigen.Reply{}
	err := db.Model(&model.ReportReply{}).Where("report_id = ?", reportID).Order("number").Find(&replies).Error
	return replies, err
}

// IsReplyStored reports whether an earlier request stored reply. It returns
// ID_CONFLICT if reply.ID belongs to another report or author.
func IsReplyStored(tx *gorm.DB, reply model.ReportReply) (bool, error) {
	stored, err := database.TakeOptional[model.ReportReply](tx.Where("id = ?", reply.ID))
	if stored == nil {
		return false, err
	}
	if stored.ReportID != reply.ReportID || stored.AuthorID != reply.AuthorID {
		return false, apperror.ErrIDConflict
	}
	return true, nil
}

func (s *Service) canReply(report model.Report) bool {
	return report.ClosedAt == nil || s.Clock.Since(*report.ClosedAt) <= reopenPeriod
}
