package forecast

import (
	"context"
	"io"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/database"
	"gearproof/server/internal/i18n"
	"gearproof/server/internal/model"
	"gearproof/server/internal/spreadsheet"
)

// WriteWorkbook writes the forecast to output as XLSX, in the company's language. Staff only. An
// unknown unitID answers 404.
func (s *Service) WriteWorkbook(ctx context.Context, actor model.Actor, unitID *string, output io.Writer) error {
	forecast, err := s.GetForecast(ctx, actor, unitID)
	if err != nil {
		return err
	}
	unitName := i18n.Translate(actor.Company.Locale, "forecast_all_units", nil)
	if unitID != nil {
		unit, err := database.GetCompanyRow[model.Unit](s.DB.WithContext(ctx), actor.CompanyID, *unitID, apperror.NotFound())
		if err != nil {
			return err
		}
		unitName = unit.Name
	}
	workbook, err := spreadsheet.NewWorkbook()
	if err != nil {
		return err
	}
	defer workbook.Close()
	if err := addQuantitySheet(workbook, actor.Company.Locale, forecast); err != nil {
		return err
	}
	if err := addDescriptionSheet(workbook, actor.Company, unitName, forecast); err != nil {
		return err
	}
	return workbook.Write(output)
}

func createColumn(locale apitypes.Locale, messageID string, width float64) spreadsheet.Column {
	return spreadsheet.Column{Title: i18n.Translate(locale, messageID, nil), Width: width}
}

func addQuantitySheet(workbook *spreadsheet.Workbook, locale apitypes.Locale, forecast apitypes.Forecast) error {
	const quantityWidth = 14
	columns := []spreadsheet.Column{
		createColumn(locale, "forecast_item", 36), createColumn(locale, "forecast_certificate", 14),
		createColumn(locale, "forecast_size", 16), createColumn(locale, "forecast_overdue", quantityWidth),
		createColumn(locale, "forecast_kit_gap", quantityWidth),
	}
	for _, messageID := range []string{"forecast_due", "forecast_total"} {
		for _, dayCount := range []int{30, 60, 90} {
			title := i18n.Translate(locale, messageID, map[string]any{"DayCount": dayCount})
			columns = append(columns, spreadsheet.Column{Title: title, Width: quantityWidth})
		}
	}
	sheet, err := workbook.AddSheet(i18n.Translate(locale, "forecast_sheet", nil), columns)
	if err != nil {
		return err
	}
	unknownSize := i18n.Translate(locale, "forecast_unknown_size", nil)
	for _, item := range forecast.Items {
		for _, size := range item.Sizes {
			var sizeCell any
			if size.Size != nil {
				sizeCell = *size.Size
			} else if item.HasSizes {
				sizeCell = unknownSize
			}
			immediateQuantity := size.OverdueQuantity + size.KitGapQuantity
			err := sheet.AppendRow(item.Name, item.CertificateNo, sizeCell, size.OverdueQuantity, size.KitGapQuantity,
				size.DueQuantity30Days, size.DueQuantity60Days, size.DueQuantity90Days,
				immediateQuantity+size.DueQuantity30Days, immediateQuantity+size.DueQuantity60Days,
				immediateQuantity+size.DueQuantity90Days)
			if err != nil {
				return err
			}
		}
	}
	return nil
}

// addDescriptionSheet keeps the scope and the method out of the table, so that it can be sorted.
func addDescriptionSheet(workbook *spreadsheet.Workbook, company model.Company, unitName string, forecast apitypes.Forecast) error {
	locale := company.Locale
	sheet, err := workbook.AddSheet(i18n.Translate(locale, "forecast_description_sheet", nil), []spreadsheet.Column{
		createColumn(locale, "forecast_company", 28), createColumn(locale, "forecast_unit", 22),
		createColumn(locale, "forecast_date", 12), createColumn(locale, "forecast_method_title", 70),
	})
	if err != nil {
		return err
	}
	return sheet.AppendRow(company.Name, unitName, forecast.Date, i18n.Translate(locale, "forecast_method", nil))
}
